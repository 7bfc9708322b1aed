import { createEmailSignInFunctions } from "../../src/features/email-sign-in";
import { createEmail } from "../accounts/helpers";
import { createTestCoreServices, runCallable } from "../emulators";

export function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function setUpEmailSignIn(email = createEmail()) {
  const sendEmail = jest.fn(async () => {});
  const services = { ...createTestCoreServices(), emailSender: { sendEmail }, getEmailCodeSecret: () => "test-secret" };
  const functions = createEmailSignInFunctions(services);

  const requestCode = (address = email) => runCallable(functions.requestEmailCode, null, { email: address });
  const verifyCode = (code, address = email) => runCallable(functions.verifyEmailCode, null, { email: address, code });
  const getLastCode = () => sendEmail.mock.lastCall[0].text.match(/\d{6}/)[0];

  async function receiveCode() {
    await requestCode();
    return getLastCode();
  }

  return { email, services, sendEmail, requestCode, verifyCode, getLastCode, receiveCode };
}
