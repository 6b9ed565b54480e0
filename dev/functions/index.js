import { createFunctions } from '@batchslate/functions/createFunctions';
import { createSmtpMailGateway } from '@batchslate/functions/gateways/smtpMailGateway';
import { createLocalPushGateway } from '../localPushGateway.js';
import { LOOPBACK_HOST } from '../ports.js';

function readLocalSmtpSettings() {
  return {
    host: LOOPBACK_HOST,
    port: Number(process.env.LOCAL_SMTP_PORT),
    user: 'local',
    password: 'local',
    from: 'Batchslate <no-reply@batchslate.example>',
    requireTls: false,
  };
}

export const { requestCode, verifyCode, requestToJoin, runCommand, fanOutAnnouncement } = createFunctions({
  mailGateway: createSmtpMailGateway(readLocalSmtpSettings),
  pushGateway: createLocalPushGateway(),
});
