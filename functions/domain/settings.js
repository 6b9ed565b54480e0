/** Returns `settings` (environment variable name → value), or throws naming each empty one. */
export function requireSettings(settings) {
  const missingNames = Object.keys(settings).filter((name) => !settings[name]);
  if (missingNames.length > 0) throw new Error(`Missing environment variable: ${missingNames.join(', ')}.`);
  return settings;
}
