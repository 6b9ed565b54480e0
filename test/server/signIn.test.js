import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@batchslate/functions/domain/dates';
import { createSmtpMailGateway } from '@batchslate/functions/gateways/smtpMailGateway';
import { getCodeReference } from '@batchslate/functions/signIn/signInCodes';
import { verifyCode } from '@batchslate/functions/signIn/verifyCode';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/ports.js';
import { backend, updateDocument } from '../support/backend.js';
import { readSignInCode, TEST_PORTS } from '../support/testBackend.js';
import { countOutcomes } from './parallelCalls.js';
import { storeInstitute } from './storeInstitute.js';

async function requestMailedCode(email) {
  await backend.callFunction('requestCode', { email });
  return readSignInCode(email);
}

function submitCode(email, code) {
  return verifyCode(backend, { data: { email, code } });
}

function submitWrongCodes(email, code, guessCount) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return countOutcomes(Array.from({ length: guessCount }, () => submitCode(email, wrongCode)));
}

function updateStoredCode(email, fields) {
  return getCodeReference(backend.firestore, email).update(fields);
}

let admin;
beforeEach(async () => ({ admin } = await storeInstitute()));

test('a mailed code gives a token for the Staff record', async () => {
  const code = await requestMailedCode(admin.email);
  const { accounts } = await backend.callFunction('verifyCode', { email: admin.email, code });
  expect(JSON.parse(Buffer.from(accounts[0].token.split('.')[1], 'base64url')).uid).toBe(admin.id);
});

test('only a salted hash of the code is stored', async () => {
  const code = await requestMailedCode(admin.email);
  const stored = (await getCodeReference(backend.firestore, admin.email).get()).data();
  expect(Object.keys(stored).sort()).toEqual(['codeId', 'hash', 'requestTimes', 'salt', 'validUntil']);
  expect(stored.hash.includes(code)).toBe(false);
});

test('a code works once, even in parallel', async () => {
  const code = await requestMailedCode(admin.email);
  expect(await countOutcomes([submitCode(admin.email, code), submitCode(admin.email, code)])).toEqual({
    success: 1,
    'code-expired': 1,
  });
});

test('a code expires after ten minutes', async () => {
  const code = await requestMailedCode(admin.email);
  const validUntil = (await getCodeReference(backend.firestore, admin.email).get()).get('validUntil');
  await updateStoredCode(admin.email, { validUntil: new Date(validUntil.toMillis() - 10 * MINUTE_MS) });
  await expect(submitCode(admin.email, code)).rejects.toMatchObject({ code: 'code-expired' });
});

test('of 20 parallel guesses, five are compared', async () => {
  const code = await requestMailedCode(admin.email);
  expect(await submitWrongCodes(admin.email, code, 20)).toEqual({ 'wrong-code': 5, 'rate-limited': 15 });
});

test('20 wrong tries in a day block even the right code', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
  for (let codeCount = 0; codeCount < 4; codeCount += 1) {
    await submitWrongCodes(admin.email, await requestMailedCode(admin.email), 5);
    await updateStoredCode(admin.email, { requestTimes: [] });
  }
  const attempt = submitCode(admin.email, await requestMailedCode(admin.email));
  await expect(attempt.finally(() => clock.mockRestore())).rejects.toThrow('Too many wrong codes today');
});

test('a second code within 30 seconds is refused', async () => {
  await requestMailedCode(admin.email);
  await expect(requestMailedCode(admin.email)).rejects.toThrow('We just sent a code');
});

test('a sixth code within an hour is refused', async () => {
  await requestMailedCode(admin.email);
  await updateStoredCode(admin.email, {
    requestTimes: [50, 40, 30, 20, 10].map((minutes) => Date.now() - minutes * MINUTE_MS),
  });
  await expect(requestMailedCode(admin.email)).rejects.toThrow('Too many codes. Try again in 10 minutes.');
});

test('a person deactivated after asking cannot use their code', async () => {
  const code = await requestMailedCode(admin.email);
  await updateDocument('staff', admin.id, { active: false });
  await expect(submitCode(admin.email, code)).rejects.toThrow('Not authorized for this institute');
});

test('a mail failure is reported as one, and does not start the resend wait', async () => {
  const email = `${randomUUID()}@mail.invalid`;
  await updateDocument('staff', admin.id, { email });
  await expect(requestMailedCode(email)).rejects.toMatchObject({ code: 'mail-failed' });
  await expect(requestMailedCode(email)).rejects.toMatchObject({ code: 'mail-failed' });
});

test('by default the SMTP gateway refuses a server without TLS', async () => {
  const gateway = createSmtpMailGateway(() => ({
    host: LOOPBACK_HOST,
    port: TEST_PORTS.smtp,
    user: 'a',
    password: 'b',
    from: admin.email,
  }));
  await expect(gateway.send(admin.email, 'Subject', 'Body')).rejects.toMatchObject({ code: 'ETLS' });
});

test('the operator’s command creates an institute whose super admin can sign in', async () => {
  const email = `${randomUUID()}@example.com`;
  const options = [
    `--project=${PROJECT_ID}`,
    '--name=Eastgate',
    '--time-zone=Asia/Dhaka',
    '--owner-name=Kamal',
    `--owner-email=${email}`,
  ];
  execFileSync(process.execPath, ['functions/scripts/create-institute.js', ...options], { env: process.env });
  const { accounts } = await submitCode(email, await requestMailedCode(email));
  expect(accounts).toMatchObject([{ instituteName: 'Eastgate', role: 'super_admin' }]);
});
