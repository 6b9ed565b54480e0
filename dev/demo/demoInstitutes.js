import { createInstitute } from '@batchslate/functions/server/createInstitute';
import { syncAuthUser } from '@batchslate/functions/server/syncAuthUser';
import { generateInstitute } from './generateInstitute.js';

const demo = generateInstitute({
  id: 'northgate',
  seed: 1,
  batchCount: 12,
  studentCount: 360,
  emailDomain: 'example.com',
});

const EMPTY_INSTITUTE = {
  institute: { name: 'Riverside Tutorial', timeZone: 'Asia/Dhaka', weekStartsOn: 6 },
  owner: { name: 'Kamal Uddin', email: 'new@example.com' },
};

export const DEMO_LOGINS = [
  ...Object.values(demo.staff).map(({ email, role }) => ({
    email,
    role,
    instituteName: demo.dataset.institute.name,
  })),
  {
    email: EMPTY_INSTITUTE.owner.email,
    role: 'super_admin',
    instituteName: `${EMPTY_INSTITUTE.institute.name} (empty)`,
  },
];

/** Stores the demo institute and the empty one, unless the database already has an institute. */
export async function seedDemoInstitutes(backend) {
  const institutes = await backend.firestore.collection('institutes').limit(1).get();
  if (!institutes.empty) return;
  await backend.storeDataset(demo.dataset);
  for (const staff of demo.dataset.staffById.values()) await syncAuthUser(backend.auth, staff);
  await createInstitute(backend, EMPTY_INSTITUTE);
}
