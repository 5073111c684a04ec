import { pickFiles } from './fixtures.mjs';

/** Opens the logger file picker, and answers it with paths or `{ fileName, bytes }`. */
export function addLoggerFiles(page, ...files) {
  const toPickerFile = (file) =>
    file.bytes
      ? {
          name: file.fileName,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(file.bytes),
        }
      : file;
  const button = page.getByRole('button', { name: /^(Choose|Add|Add logger) file$/ });
  return pickFiles(page, () => button.click(), files.map(toPickerFile));
}
