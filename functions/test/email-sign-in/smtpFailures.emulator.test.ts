import { once } from "node:events";

import { SMTPServer } from "smtp-server";

import { createSmtpEmailSender } from "../../src/features/email-sign-in";
import { expectErrorReason } from "../accounts/expectErrorReason";
import { setUpEmailSignIn } from "./setUpEmailSignIn";

let smtpServer;
afterEach(() => new Promise(resolve => smtpServer.close(resolve)));

/** Sends through a local SMTP server whose `handlerName` step replies with `responseCode`. */
async function setUpFailingServer(handlerName, responseCode) {
  smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    [handlerName]: (...parameters) => parameters.at(-1)(Object.assign(new Error("Refused"), { responseCode })),
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");
  const options = { host: "127.0.0.1", port: socketServer.address().port, requireTLS: false, from: "a@example.com" };
  const signIn = setUpEmailSignIn();
  signIn.services.emailSender = createSmtpEmailSender(() => options);
  return signIn;
}

test.each([
  ["onRcptTo", 550, "recipientRejected"],
  ["onRcptTo", 451, "deliveryFailed"],
  ["onRcptTo", 530, "deliveryFailed"],
  ["onMailFrom", 550, "deliveryFailed"],
  ["onConnect", 421, "deliveryFailed"],
])("a failure in %s with %d gives %s", async (handlerName, responseCode, expectedReason) => {
  const { requestCode } = await setUpFailingServer(handlerName, responseCode);
  await expectErrorReason(requestCode(), expectedReason);
});

test.each([
  ["a rejected recipient counts", 550, "tooManyRequests"],
  ["an outage does not count", 451, "deliveryFailed"],
])("%s toward the caller's limit", async (_name, responseCode, expectedReason) => {
  const { services, requestCode } = await setUpFailingServer("onRcptTo", responseCode);
  services.getMaxEmailsPerCaller = () => 1;
  await Promise.allSettled([requestCode()]);
  await expectErrorReason(requestCode(), expectedReason);
});
