import NativeDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File, Paths } from 'expo-file-system';
import NativeImagePicker from 'expo-image-picker/src/ExponentImagePicker';
import NativePrint from 'expo-print/build/ExponentPrint';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';
import { MEGABYTE } from '@batchslate/functions/domain/limits';
import { pickTableFile, pickUpload } from '../../app/services/files/pickFiles';
import { shareReport } from '../../app/services/files/shareReport';
import { createLocalMediaStore } from '../../dev/app/localMediaStore';
import { createPhoneFileStore } from '../../dev/app/phoneFileStore';

// Only the native modules are replaced, so the libraries' own JavaScript checks each call.
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print/build/ExponentPrint', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

const report = {
  institute: { name: 'Northgate', logoUrl: null },
  title: 'Roster',
  date: '2027-01-08',
  columns: ['Name'],
  rows: [['Mitu Das']],
};

function createCachedFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

function answerDocumentPicker(asset) {
  NativeDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: !asset,
    assets: asset ? [asset] : null,
  });
}

async function readSharedFile() {
  const [uri, { mimeType }] = NativeSharing.shareAsync.mock.lastCall;
  return { name: decodeURIComponent(uri.split('/').at(-1)), text: await new File(uri).text(), mimeType };
}

test('a CSV exported twice on one day shares the newer text', async () => {
  await shareReport({ ...report, rows: [['Omar Faruk']] }, 'csv');
  await shareReport(report, 'csv');
  expect(await readSharedFile()).toEqual({
    name: 'Roster 2027-01-08.csv',
    text: expect.stringMatching(/Name\r\nMitu Das$/),
    mimeType: 'text/csv',
  });
});

test('a PDF is printed on A4, renamed and shared', async () => {
  NativePrint.printToFileAsync.mockResolvedValue({
    uri: createCachedFile('print-1.pdf', '%PDF').uri,
    numberOfPages: 1,
  });
  await shareReport(report, 'pdf');
  expect(NativePrint.printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    html: expect.stringContaining('Mitu Das'),
  });
  expect(await readSharedFile()).toEqual({
    name: 'Roster 2027-01-08.pdf',
    text: '%PDF',
    mimeType: 'application/pdf',
  });
});

test('a picked CSV is read as text, even when the picker gives no size', async () => {
  answerDocumentPicker({ uri: createCachedFile('roster.csv', 'নাম').uri, name: 'roster.csv' });
  expect(await pickTableFile()).toEqual({ name: 'roster.csv', text: 'নাম' });
});

test('a picked UTF-16 file is decoded without a native decoder', async () => {
  const bytes = new Uint8Array(Buffer.from('\ufeffনাম', 'utf16le'));
  answerDocumentPicker({ uri: createCachedFile('roster.txt', bytes).uri, name: 'roster.txt', size: 8 });
  expect(await pickTableFile()).toMatchObject({ text: 'নাম' });
});

test('an oversized video is refused without being copied', async () => {
  answerDocumentPicker({ uri: 'content://videos/1', name: 'class.mp4', size: 501 * MEGABYTE });
  await expect(pickUpload('video')).rejects.toThrow('The limit is 500 MB');
  expect(NativeDocumentPicker.getDocumentAsync.mock.lastCall[0]).toMatchObject({
    type: ['video/*'],
    copyToCacheDirectory: false,
  });
});

test('cancelling the picker picks nothing', async () => {
  answerDocumentPicker(null);
  expect(await pickUpload('document')).toBeNull();
});

test('a picture without a file name is named after its URI', async () => {
  NativeImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked/1.jpeg', fileName: null, fileSize: 900 }],
  });
  expect(await pickUpload('image')).toMatchObject({ name: '1.jpeg', sizeBytes: 900 });
});

test('the local MediaStore keeps an upload until it is removed', async () => {
  const mediaStore = createLocalMediaStore(createPhoneFileStore());
  const key = await mediaStore.upload(
    { uri: createCachedFile('notes.pdf', 'notes').uri, name: 'notes.pdf' },
    jest.fn(),
  );
  expect(await new File(await mediaStore.getUrl(key)).text()).toBe('notes');
  await mediaStore.remove(key);
  expect(await mediaStore.getUrl(key)).toBeNull();
});
