// Short enough to leave out a country code and a trunk zero, which people and spreadsheets drop.
const PHONE_KEY_LENGTH = 9;

/** Returns the key that "01700000003", "1700000003" and "+8801700000003" share, or null for no phone. */
export function getPhoneKey(phone) {
  return phone ? phone.slice(-PHONE_KEY_LENGTH) : null;
}

export function isSamePhone(first, second) {
  return Boolean(first) && getPhoneKey(first) === getPhoneKey(second);
}
