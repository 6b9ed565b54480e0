import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { deliverAnnouncement } from './announcements/deliverAnnouncement.js';
import { expireJoinRequests } from './joinRequests/expireJoinRequests.js';
import { requestToJoin } from './joinRequests/requestToJoin.js';
import { dispatchCommand } from './server/dispatchCommand.js';
import { convertToHttpsError } from './server/httpsErrors.js';
import { requestCode } from './signIn/requestCode.js';
import { verifyCode } from './signIn/verifyCode.js';

/**
 * Builds the Cloud Functions around the gateways that an entry passes in.
 * `pushGateway` is `{ send(announcement) }`, or null when push is not connected.
 * `secrets` lists the Secret Manager parameters that the gateways read.
 */
export function createFunctions({ mailGateway, pushGateway = null, secrets = [] }) {
  const app = initializeApp();
  const services = { firestore: getFirestore(app), auth: getAuth(app), mailGateway, pushGateway };

  function createCallable(handleCall, options = {}) {
    return onCall(options, async ({ auth, data }) => {
      try {
        return await handleCall(services, { uid: auth?.uid, data });
      } catch (error) {
        throw convertToHttpsError(error);
      }
    });
  }

  return {
    requestCode: createCallable(requestCode, { secrets }),
    verifyCode: createCallable(verifyCode),
    requestToJoin: createCallable(requestToJoin),
    runCommand: createCallable(dispatchCommand, { secrets, memory: '512MiB' }),
    fanOutAnnouncement: onDocumentWritten(
      { document: 'announcements/{id}', retry: true, secrets, memory: '512MiB', timeoutSeconds: 540 },
      (event) => deliverAnnouncement(services, event.params.id),
    ),
    expireRequests: onSchedule('every 6 hours', () => expireJoinRequests(services)),
  };
}
