import nodemailer from 'nodemailer';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 10000;

/**
 * Returns a MailGateway, `{ send(to, subject, body) }`, that rejects when delivery fails.
 * `readSettings` is called per message, because secrets are not readable at deploy time.
 */
export function createSmtpMailGateway(readSettings) {
  return {
    async send(to, subject, body) {
      const { host, port, user, password, from, requireTls = true } = readSettings();
      const transport = nodemailer.createTransport({
        host,
        port,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: requireTls,
        auth: { user, pass: password },
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from, to, subject, text: body });
    },
  };
}
