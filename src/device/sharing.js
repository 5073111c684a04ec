import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const A4_PAGE_POINTS = { width: 595, height: 842 };
const POINTS_PER_MM = 72 / 25.4;

/** Android applies the margin of the document's `@page` rule, and iOS needs it as an option. */
function readPageMargins(html) {
  const margin = (html.match(/@page\s*\{[^}]*margin:\s*(\d+)mm/)?.[1] ?? 0) * POINTS_PER_MM;
  return { top: margin, right: margin, bottom: margin, left: margin };
}

function createCacheFile(fileName) {
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{N} ._-]/gu, '_'));
  if (file.exists) {
    file.delete();
  }
  return file;
}

export const sharing = {
  shareText: (message) => Share.share({ message }),

  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_PAGE_POINTS,
      margins: readPageMargins(html),
    });
    const file = createCacheFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  /** `url` is a signed URL. Downloads are not pinned, so they never carry a token. */
  async shareRemoteFile({ url, fileName, mimeType }) {
    const file = createCacheFile(fileName);
    await File.downloadFileAsync(url, file);
    await shareAsync(file.uri, { mimeType });
  },
};
