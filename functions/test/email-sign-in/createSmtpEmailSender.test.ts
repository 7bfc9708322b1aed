import { startSmtpServer } from "../../dev/smtp/startSmtpServer";
import { createEmailSignInAdapters, createSmtpEmailSender } from "../../src/features/email-sign-in";
import { createCodeEmail } from "../../src/features/email-sign-in/createCodeEmail";

let smtpServer;
let deliveries;

beforeEach(async () => {
  deliveries = [];
  smtpServer = await startSmtpServer(0, delivery => deliveries.push(delivery));
});
afterEach(async () => {
  jest.restoreAllMocks();
  await smtpServer.stopServer();
});

function sendCode(recipient) {
  const options = { host: "127.0.0.1", port: smtpServer.port, requireTLS: false, from: "sender@example.com" };
  return createSmtpEmailSender(() => options).sendEmail(createCodeEmail(recipient, "012345"));
}

test("delivers the code to one recipient", async () => {
  await sendCode("first+tag@example.com");
  expect(deliveries).toEqual([{ recipient: "first+tag@example.com", code: "012345" }]);
});

test("does not split a recipient at a comma", async () => {
  await Promise.allSettled([sendCode("first@example.com, second@example.com")]);
  expect(deliveries.map(({ recipient }) => recipient)).not.toContain("second@example.com");
});

test("the release sender refuses a server without TLS", async () => {
  jest.replaceProperty(process, "env", {
    EMAIL_CODE_SECRET: "s".repeat(32),
    EMAIL_FROM: "sender@example.com",
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(smtpServer.port),
    SMTP_USER: "user",
    SMTP_PASSWORD: "password",
  });
  const { emailSender } = createEmailSignInAdapters();
  await expect(emailSender.sendEmail(createCodeEmail("first@example.com", "012345"))).rejects.toHaveProperty(
    "code",
    "ETLS",
  );
  expect(deliveries).toEqual([]);
});
