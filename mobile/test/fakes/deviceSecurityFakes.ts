/** Answers each prompt with `result`, which may be a promise. */
export function createFakeDeviceAuth() {
  const deviceAuth = {
    result: "authenticated",
    promptCount: 0,
    authenticateUser: async () => {
      deviceAuth.promptCount += 1;
      return deviceAuth.result;
    },
  };
  return deviceAuth;
}

export function createFakeScreenPrivacy() {
  const screenPrivacy = {
    requestCount: 0,
    protectScreen: () => {
      screenPrivacy.requestCount += 1;
      return () => void (screenPrivacy.requestCount -= 1);
    },
  };
  return screenPrivacy;
}
