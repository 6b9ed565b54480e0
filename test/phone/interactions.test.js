import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, Share, TextInput } from 'react-native';
import { createLocalPushGateway } from '../../dev/localPushGateway';
import { addTopic, buildInstitute } from '../factories';
import { buildPath } from '../support/routeTour';
import { callFunction, commitAuthoredWrites } from './fakeFirebase';
import { renderApp } from './renderApp';

const { dataset, admin, teacher, batch, course } = buildInstitute({ studentCount: 3 });
const topic = addTopic(dataset, course);
const sheetPath = buildPath('Sheet', { batchId: batch.id, date: '2027-01-08' });

/** Answers the platform's picker with the native event that the library expects. */
async function pickDateTime(fieldName, date) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  fireEvent.press(await screen.findByRole('button', { name: fieldName }));
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('the time picker moves the start and keeps the length', async () => {
  renderApp(dataset, admin, buildPath('BatchForm', { batchId: batch.id }));
  await pickDateTime(/^Starts/, new Date(2021, 0, 15, 9, 15));
  await screen.findByRole('button', { name: /^Ends: 10:45/ });
  fireEvent.press(screen.getByRole('button', { name: 'Save batch' }));
  await screen.findByText('Tell the students');
  expect(callFunction.mock.lastCall[1].input.fields).toMatchObject({ startTime: '09:15', endTime: '10:45' });
});

test('the date picker keeps the day that was picked', async () => {
  renderApp(dataset, admin, '/course-form');
  await pickDateTime(/^Start date/, new Date(2031, 2, 1, 0, 5));
  expect(await screen.findByRole('button', { name: 'Start date: 1 Mar 2031' })).toBeOnTheScreen();
});

test('a score cell asks for a decimal keypad whose Next key leaves it open', async () => {
  renderApp(dataset, teacher, sheetPath);
  expect((await screen.findByLabelText('Score for Mitu Das')).props).toMatchObject({
    keyboardType: 'decimal-pad',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  });
});

test('a focused score is selected at once, and on Android not at a later layout', async () => {
  renderApp(dataset, teacher, sheetPath);
  const cell = await screen.findByLabelText('Score for Mitu Das');
  fireEvent.changeText(cell, '17');
  fireEvent(cell, 'focus');
  expect([cell.props.selectTextOnFocus, TextInput.prototype.setSelection.mock.calls]).toEqual(
    Platform.select({ ios: [true, []], android: [false, [[0, 2]]] }),
  );
});

test('Home opens with a time zone that the phone does not know', async () => {
  const institute = buildInstitute();
  institute.dataset.institute.timeZone = 'Asia/Renamed';
  renderApp(institute.dataset, institute.admin);
  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('the keypad’s Next and the Absent button mark consecutive rows', async () => {
  renderApp(dataset, teacher, sheetPath);
  const firstCell = await screen.findByLabelText('Score for Ayesha Siddiqua');
  fireEvent(firstCell, 'focus');
  fireEvent.changeText(firstCell, '87,5');
  fireEvent(firstCell, 'submitEditing');
  fireEvent.press(screen.getByRole('button', { name: 'Absent' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(commitAuthoredWrites).toHaveBeenCalledTimes(1));
  expect(commitAuthoredWrites.mock.lastCall[1].writes.map(({ change }) => change.fields)).toMatchObject([
    { score: 87.5 },
    { status: 'absent' },
  ]);
});

test('the join code goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  renderApp(dataset, teacher, buildPath('BatchDetail', { batchId: batch.id }));
  fireEvent.press(await screen.findByRole('button', { name: 'Share code' }));
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(batch.code) }));
});

test('a YouTube link loads in the player’s web view', async () => {
  const item = dataset.addContentItem(topic, teacher, {
    type: 'video',
    documentUrl: null,
    videoUrl: 'https://www.youtube.com/watch?v=abcdefghijk',
  });
  renderApp(dataset, teacher, buildPath('ContentDetail', { topicId: topic.id, itemId: item.id }));
  expect((await waitFor(() => screen.UNSAFE_getByType('WebView'))).props.source.uri).toContain('abcdefghijk');
});

test('the push gateway is registered after sign-in', async () => {
  const pushGateway = createLocalPushGateway();
  renderApp(dataset, teacher, '/', { pushGateway });
  await screen.findByText('Today');
  expect(pushGateway.localRegistrationCount).toBe(1);
});

test.each(['ContentForm', 'CourseForm', 'BannerForm'])(
  'without a MediaStore, %s says so and takes a link',
  async (routeName) => {
    renderApp(dataset, admin, buildPath(routeName, { topicId: topic.id }));
    expect(await screen.findByText(/File storage is not connected/)).toBeOnTheScreen();
    expect(screen.getByPlaceholderText('https://')).toBeOnTheScreen();
  },
);
