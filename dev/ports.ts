/** Loopback ports of the development services. An environment variable overrides each default. */
export const PORTS = {
  preview: Number(process.env.BRUSHBOOK_PREVIEW_PORT ?? 5173),
  api: Number(process.env.BRUSHBOOK_API_PORT ?? 8000),
  smtp: Number(process.env.BRUSHBOOK_SMTP_PORT ?? 1025),
  inbox: Number(process.env.BRUSHBOOK_INBOX_PORT ?? 1080),
};
