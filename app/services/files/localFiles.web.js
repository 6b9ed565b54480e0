const PRINT_FRAME_ID = 'print-frame';
const DOWNLOAD_LIFETIME_MS = 60000;

export async function readFileSize(uri) {
  return (await (await fetch(uri)).blob()).size;
}

export async function readFileBytes(uri) {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export async function shareTextFile({ fileName, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
}

/** Opens the browser's print dialog, which names the PDF after the top document's title. */
export async function sharePdfFile({ fileName, html }) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    hidden: true,
    sandbox: 'allow-modals allow-same-origin',
    srcdoc: html,
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow.print();
  document.title = appTitle;
}

export async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}
