import { test as baseTest, expect } from '@playwright/test';
import { backend } from '../support/backend.js';
import { Device } from '../support/Device.js';
import { clearDatabase } from '../support/testBackend.js';
import { expectAccessibleScreen } from './accessibility.js';

// The browser and the Firestore SDK log these for a refused request and for a cut network.
const NETWORK_LOG_PATTERN =
  /Failed to load resource|@firebase\/firestore.*(transport errored|Could not reach|failed with error|error has no status)/s;

export { expect };

export const test = baseTest.extend({
  /** `openApp(dataset, staff, path)` stores `dataset` once and signs `staff`, if given, in on a new device. */
  openApp: async ({ browser }, use) => {
    await clearDatabase();
    const devices = [];
    const storedDatasets = new Set();
    const consoleMessages = [];

    await use(async (dataset, staff, path = '/', contextOptions = {}) => {
      if (dataset && !storedDatasets.has(dataset)) await backend.storeDataset(dataset);
      storedDatasets.add(dataset);
      const device = await Device.open(browser, { reducedMotion: 'reduce', ...contextOptions });
      device.expectAccessible = (name) => expectAccessibleScreen(device.page, name);
      devices.push(device);
      device.page.on('pageerror', (error) => consoleMessages.push(error.stack));
      device.page.on(
        'console',
        (message) => ['warning', 'error'].includes(message.type()) && consoleMessages.push(message.text()),
      );
      await device.page.goto(path);
      if (staff) await device.signIn(staff);
      return device;
    });

    await Promise.all(devices.map((device) => device.close()));
    expect(consoleMessages.filter((message) => !NETWORK_LOG_PATTERN.test(message))).toEqual([]);
  },
});
