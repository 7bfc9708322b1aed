import { DEV_SMTP_HOST, DEV_SMTP_PORT } from "./address";
import { startSmtpServer } from "./startSmtpServer";

void startSmtpServer(DEV_SMTP_PORT, ({ recipient, code }) =>
  console.log(`Sign-in code for ${recipient}: ${code}`),
).then(({ port }) => console.log(`SMTP server listening on ${DEV_SMTP_HOST}:${port}. Sign-in codes are printed here.`));
