import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createInstitute } from '../server/createInstitute.js';

const OPTIONS = {
  project: { type: 'string' },
  name: { type: 'string' },
  'time-zone': { type: 'string' },
  'week-starts-on': { type: 'string', default: '1' },
  'owner-name': { type: 'string' },
  'owner-email': { type: 'string' },
};

try {
  const { values } = parseArgs({ options: OPTIONS });
  const missingOptions = Object.keys(OPTIONS).filter((name) => !values[name]);
  if (missingOptions.length > 0) throw new Error(`Missing option: --${missingOptions.join(', --')}.`);

  initializeApp({ projectId: values.project });
  const superAdmin = await createInstitute(
    { firestore: getFirestore(), auth: getAuth() },
    {
      institute: { name: values.name, timeZone: values['time-zone'], weekStartsOn: values['week-starts-on'] },
      owner: { name: values['owner-name'], email: values['owner-email'] },
    },
  );
  console.log(
    `Created institute ${superAdmin.instituteId}. ${superAdmin.email} can sign in as its super admin.`,
  );
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
