import { DomainError } from '@outlap/domain/errors';
import { MAX_JOINED_FILE_COUNT } from '@outlap/domain/media';

const MAX_NAME_LENGTH = 120;

// File providers often report a camera's files as application/octet-stream.
const EXTENSION_PATTERNS = {
  video: /\.(mp4|m4v|mov|mkv|webm|avi|mts|m2ts|ts|3gp|lrv)$/i,
  image: /\.(jpe?g|png|webp|heic|heif)$/i,
  audio: /\.(m4a|mp3|wav|aac|ogg|opus|flac)$/i,
};

/** Returns video, image or audio, or undefined for any other file. */
export function detectFileKind({ name, mimeType }) {
  const kinds = Object.keys(EXTENSION_PATTERNS);
  return (
    kinds.find((kind) => EXTENSION_PATTERNS[kind].test(name)) ??
    kinds.find((kind) => mimeType?.startsWith(`${kind}/`))
  );
}

/** Returns the DomainError that uploading `file` would end in, or undefined. */
export function findFileError(file, maxFileBytes) {
  if (!detectFileKind(file)) {
    return new DomainError('unsupported_media', `${file.name} has type ${file.mimeType}`);
  }
  if (!file.sizeBytes) {
    return new DomainError('media_file_empty', `${file.name} has no bytes`);
  }
  if (file.sizeBytes > maxFileBytes) {
    const message = `sizeBytes ${file.sizeBytes} exceeds maxFileBytes ${maxFileBytes}`;
    return new DomainError('media_file_too_large', message, { maxFileBytes });
  }
  return undefined;
}

export function canJoinFiles(files) {
  const isEveryFile = (kind) => files.every((file) => detectFileKind(file) === kind);
  return (
    files.length > 1 &&
    files.length <= MAX_JOINED_FILE_COUNT &&
    (isEveryFile('video') || isEveryFile('audio'))
  );
}

export function sumFileBytes(files) {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/** Returns the file's name without its extension. */
export function createAssetName(file) {
  const baseName = file.name.replace(/\.\w{1,5}$/, '').trim() || file.name;
  return baseName.slice(0, MAX_NAME_LENGTH);
}
