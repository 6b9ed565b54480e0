/**
 * The Firestore emulator re-runs every listener's query at each commit, including the listeners
 * of pages that are gone. This ends a page's channels when it navigates, and returns a function
 * that ends the remaining ones.
 */
export function trackListenChannels(page) {
  const terminationUrls = new Set();

  async function terminateChannels() {
    const urls = [...terminationUrls];
    terminationUrls.clear();
    await Promise.allSettled(urls.map((url) => fetch(url)));
  }

  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = pathname.endsWith('/Listen/channel') && searchParams.get('SID');
    if (sessionId) terminationUrls.add(`${origin}${pathname}?VER=8&SID=${sessionId}&RID=0&TYPE=terminate`);
    else if (request.isNavigationRequest() && request.frame() === page.mainFrame()) terminateChannels();
  });
  return terminateChannels;
}
