import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { EMAIL_CODE_LENGTH } from "@steadyplate/contracts/emailSignIn";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { DEV_SMTP_HOST } from "./address";

const CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

interface SmtpServer {
  port: number;
  stopServer(): Promise<void>;
}

/** Listens on the loopback interface and reports the sign-in code of each email. Port 0 selects a free port. */
export async function startSmtpServer(
  port: number,
  onCode: (delivery: { recipient: string; code: string }) => void,
): Promise<SmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ text }) => {
          const code = text?.match(CODE_PATTERN)?.[0];
          if (code === undefined) throw new Error("Message text has no sign-in code");
          for (const { address } of session.envelope.rcptTo) onCode({ recipient: address, code });
        })
        .then(() => callback(), callback);
    },
  });
  // Without a listener, a connection reset by a client would end the process.
  smtpServer.on("error", error => console.error(`SMTP server error: ${error.message}`));

  const socketServer = smtpServer.listen(port, DEV_SMTP_HOST);
  await once(socketServer, "listening");
  return {
    port: (socketServer.address() as AddressInfo).port,
    stopServer: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
