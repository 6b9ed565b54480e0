import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from './fixtures.js';

/** Taps `buttonName`, prints what the app sends to the print dialog, and reads that PDF with Poppler. */
export async function capturePdf(device, buttonName) {
  await device.tapButton(buttonName);
  const html = await device.page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await device.context.newPage();
  await printPage.setContent(html);
  const path = test.info().outputPath('export.pdf');
  await printPage.pdf({ path, preferCSSPageSize: true });

  const pageTexts = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1);
  const splitIntoCells = (text) =>
    text
      .split('\n')
      .filter((line) => line.trim())
      .map((line) => line.trim().split(/\s{2,}/));
  return {
    text: pageTexts.join(''),
    pages: pageTexts.map(splitIntoCells),
    imageCount:
      execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }).match(/^ +\d+ +\d+ image /gm)
        ?.length ?? 0,
    info: execFileSync('pdfinfo', [path], { encoding: 'utf8' }),
  };
}

export async function captureDownload(device, buttonName) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tapButton(buttonName)]);
  return { name: download.suggestedFilename(), buffer: fs.readFileSync(await download.path()) };
}
