import { listDocuments } from '../support/backend.js';
import { captureDownload } from './exportedFiles.js';
import { expect, test } from './fixtures.js';
import { buildSheetFixture, saveSheet } from './sheetFixture.js';

const COMMIT_URL = /documents:commit/;
const QUERY_URL = /documents:runQuery/;

/** Exports four scores while `handleFirstPage` answers the first request. Returns the CSV's count of them. */
async function countExportedScores(openApp, handleFirstPage) {
  const { dataset, admin, addScore } = buildSheetFixture();
  for (const roll of [1, 2, 3, 4]) addScore(roll, admin, 10);
  const device = await openApp(dataset, admin, '/export');
  await device.chooseOption('Table', 'Evaluations');
  await device.context.route(QUERY_URL, handleFirstPage, { times: 1 });
  const [file] = await Promise.all([
    captureDownload(device, 'Export CSV'),
    device.page.waitForRequest(QUERY_URL),
  ]);
  return file.buffer.toString().match(/Weekly test/g).length;
}

test('an export repeats a request that failed', async ({ openApp }) => {
  expect(await countExportedScores(openApp, (route) => route.abort())).toBe(4);
});

test('an export continues after a reply that ends in an error', async ({ openApp }) => {
  async function truncateReply(route) {
    const response = await route.fetch();
    const [firstResult] = await response.json();
    await route.fulfill({ response, json: [firstResult, { error: { status: 'UNAVAILABLE' } }] });
  }
  expect(await countExportedScores(openApp, truncateReply)).toBe(4);
});

test('a write batch whose reply is lost is stored once', async ({ openApp }) => {
  const { dataset, teacher, batch, path, findCell } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  await device.context.route(COMMIT_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await findCell(device, 1).fill('17');
  await Promise.all([saveSheet(device), device.page.waitForRequest(COMMIT_URL)]);
  expect(await listDocuments('evaluations', { batchId: batch.id })).toMatchObject([
    { score: 17, history: [] },
  ]);
});

test('a save that fails after sign-out is not sent as the next person', async ({ openApp }) => {
  const { dataset, teacher, assistant, path, findCell, readScoresByRoll } = buildSheetFixture();
  const device = await openApp(dataset, teacher, path);
  const heldRoutes = [];
  await device.context.route(COMMIT_URL, (route) => heldRoutes.push(route));
  await findCell(device, 1).fill('17');
  await device.tapButton('Save');
  await expect.poll(() => heldRoutes.length).toBe(1);
  for (const name of ['Back', 'Settings', 'Sign out']) await device.tapButton(name);
  await device.findRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await device.signIn(assistant);
  await heldRoutes[0].abort();
  await device.context.unroute(COMMIT_URL);

  await device.tapButton('Back');
  await device.tapTab('Evaluations');
  await device.tapButton(/^Physics A .*students$/);
  await device.tapButton(/^Weekly test/);
  await findCell(device, 2).fill('9');
  await saveSheet(device);
  expect(await readScoresByRoll()).toEqual({ 2: 9 });
});
