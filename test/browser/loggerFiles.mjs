import { pickFiles } from './fixtures.mjs';

/** Answers the Logger data screen's picker with paths or `{ fileName, bytes }`. */
export function addLoggerFiles(page, ...files) {
  const toPickerFile = (file) =>
    file.bytes
      ? {
          name: file.fileName,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(file.bytes),
        }
      : file;
  const button = page.getByRole('button', { name: /^(Choose|Add) file$/ });
  return pickFiles(page, () => button.click(), files.map(toPickerFile));
}
