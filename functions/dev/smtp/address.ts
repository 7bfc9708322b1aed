export const DEV_SMTP_HOST = "127.0.0.1";
export const DEV_SMTP_PORT = Number(process.env.DEV_SMTP_PORT ?? 2525);
