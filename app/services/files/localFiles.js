import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

// In points. expo-print's default paper is US Letter, and iOS takes margins only from here.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

export function readFileSize(uri) {
  return new File(uri).size;
}

export function readFileBytes(uri) {
  return new File(uri).bytes();
}

export async function shareTextFile({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export async function sharePdfFile({ fileName, html }) {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', dialogTitle: fileName });
}

/** Another app cannot open this app's private files, so a local file goes through the share sheet. */
export function openUrl(url) {
  return url.startsWith('file:') ? shareAsync(url) : Linking.openURL(url);
}
