import { showToast } from '../DevToast';

function downloadBlob(blob, fileName) {
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  });
  link.click();
}

/** A browser has no share sheet or PDF writer. It downloads the file, or the page to print. */
export const sharing = {
  shareText: async (message) => showToast(message),
  sharePdf: async ({ html, fileName }) =>
    downloadBlob(new Blob([html], { type: 'text/html' }), fileName.replace(/\.pdf$/, '.html')),
  shareRemoteFile: async ({ url, fileName }) =>
    downloadBlob(await (await fetch(url)).blob(), fileName),
};
