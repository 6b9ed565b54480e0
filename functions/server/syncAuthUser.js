/** Ensures that `staff` has its Auth user (no e-mail, no password) with current claims. */
export async function syncAuthUser(auth, staff) {
  try {
    await auth.createUser({ uid: staff.id });
  } catch (error) {
    if (error.code !== 'auth/uid-already-exists') throw error;
  }
  await auth.setCustomUserClaims(staff.id, {
    instituteId: staff.instituteId,
    role: staff.active ? staff.role : null,
  });
}
