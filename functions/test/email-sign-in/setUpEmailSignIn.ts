import { randomUUID } from "node:crypto";

import { createEmailSignInFunctions } from "../../src/features/email-sign-in";
import { createEmail } from "../accounts/helpers";
import { createTestCoreServices, runPublicCallable } from "../emulators";

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function setUpEmailSignIn(email = createEmail()) {
  const sendEmail = jest.fn(async () => {});
  // A secret for each test, so that tests with the same IP address share no limit.
  const secret = randomUUID();
  const services = {
    ...createTestCoreServices(),
    emailSender: { sendEmail },
    getHmacSecret: () => secret,
    getMaxEmailsPerCaller: () => 20,
  };
  const functions = createEmailSignInFunctions(services);
  const getLastCode = () => sendEmail.mock.lastCall[0].text.match(/\d{6}/)[0];

  /** Returns the calls of one `requestId`. */
  function createClient(ipAddress) {
    const requestId = randomUUID();
    const requestCode = (address = email) =>
      runPublicCallable(functions.requestEmailCode, { email: address, requestId }, ipAddress);
    const verifyCode = (code, address = email) =>
      runPublicCallable(functions.verifyEmailCode, { email: address, requestId, code }, ipAddress);
    return { requestId, requestCode, verifyCode, receiveCode: () => requestCode().then(getLastCode) };
  }

  return { email, services, functions, sendEmail, getLastCode, createClient, ...createClient() };
}
