import nodemailer from 'nodemailer';

/** Sends `{ to, subject, text }` through SMTP_URL. Without that setting, it logs and sends nothing. */
export function createMailer({ config, logger }) {
  if (!config.smtpUrl) {
    return {
      isConfigured: false,
      send: async () => logger.warn('email not sent, because SMTP_URL is not set'),
    };
  }
  const transport = nodemailer.createTransport(config.smtpUrl);
  const from = config.mailFrom ?? `Outlap <outlap@${new URL(config.publicUrl).hostname}>`;
  return { isConfigured: true, send: (message) => transport.sendMail({ ...message, from }) };
}
