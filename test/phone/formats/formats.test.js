import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { buildInstitute } from '../../factories';
import { commitAuthoredWrites } from '../fakeFirebase';
import { renderApp } from '../renderApp';
import storedValues from './version-1.json';

// The fixture is what a released app stored. It never changes; a new format gets a new file.

const { dataset, batch } = buildInstitute({
  batchFields: { id: 'physics' },
  courseFields: { id: 'science' },
});
const admin = dataset.addStaff({ id: 'nadia', role: 'admin' });
dataset.addStudent(batch, { id: 'mitu', name: 'Mitu Das' });

beforeEach(() =>
  AsyncStorage.multiSet(Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)])),
);

test.each([
  ['form draft', '/batch-form', 'Physics B'],
  ['sheet draft', '/batch/physics/sheet?date=2027-01-08', '87,5'],
  ['rejected save', '/student/mitu/edit', 'Mitu Rani Das'],
])('a version 1 %s opens as it was typed', async (_label, path, typedText) => {
  renderApp(dataset, admin, path);
  expect(await screen.findByDisplayValue(typedText)).toBeOnTheScreen();
});

test('a version 1 queued save is sent', async () => {
  renderApp(dataset, admin);
  await waitFor(() => expect(commitAuthoredWrites).toHaveBeenCalled());
  expect(commitAuthoredWrites.mock.lastCall[1]).toMatchObject({
    saveId: 'first',
    writes: [{ change: { fields: { score: 64 } } }],
  });
});
