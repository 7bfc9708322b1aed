import releaseFunctions from "../../src";

test.each([
  ["requestEmailCode", "EMAIL_CODE_SECRET"],
  ["requestEmailCode", "SMTP_PASSWORD"],
  ["deleteAccount", "APPLE_SIGN_IN_PRIVATE_KEY"],
  ["verifyPurchase", "APP_STORE_PRIVATE_KEY"],
  ["recheckDuePurchases", "GOOGLE_PLAY_TOKEN_KEY"],
  ["analyzeMeal", "MEAL_MODEL_API_KEY"],
])("%s is deployed with the secret %s", (functionName, secretName) => {
  // `firebase deploy` reads the same property.
  expect(releaseFunctions[functionName].__endpoint.secretEnvironmentVariables).toContainEqual({ key: secretName });
});

test.each(Object.keys(releaseFunctions))("%s is deployed with at most 10 instances", functionName => {
  expect(releaseFunctions[functionName].__endpoint.maxInstances).toBeLessThanOrEqual(10);
});
