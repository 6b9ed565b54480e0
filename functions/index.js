import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { requireSettings } from './domain/settings.js';
import { createSmtpMailGateway } from './gateways/smtpMailGateway.js';

function readSmtpSettings() {
  const { SMTP_HOST, SMTP_PORT, SMTP_USER, SMTP_PASSWORD, SMTP_FROM } = process.env;
  requireSettings({ SMTP_HOST, SMTP_PORT, SMTP_USER, SMTP_PASSWORD, SMTP_FROM });
  return {
    host: SMTP_HOST,
    port: Number(SMTP_PORT),
    user: SMTP_USER,
    password: SMTP_PASSWORD,
    from: SMTP_FROM,
  };
}

export const { requestCode, verifyCode, requestToJoin, runCommand, fanOutAnnouncement, expireRequests } =
  createFunctions({
    mailGateway: createSmtpMailGateway(readSmtpSettings),
    secrets: [defineSecret('SMTP_PASSWORD')],
  });
