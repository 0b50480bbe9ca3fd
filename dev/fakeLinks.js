/**
 * @returns {import('../src/services/serviceTypes').Links} With `openedUrls` and the writable
 *   `hasHandler`, which is false on a phone without a mail app or a store.
 */
export function createFakeLinks() {
  const links = {
    openedUrls: [],
    hasHandler: true,

    async openUrl(url) {
      if (!links.hasHandler) {
        throw new Error(`No app handles ${url}`);
      }
      links.openedUrls.push(url);
    },
  };
  return links;
}
