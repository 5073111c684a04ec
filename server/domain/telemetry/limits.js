import { DomainError } from '../errors/index.js';

export const MAX_TELEMETRY_FILE_BYTES = 500_000_000;
/** A larger file waits for the server. */
export const MAX_ON_PHONE_FILE_BYTES = 50_000_000;

export function assertTelemetryFileSize(sizeBytes) {
  if (sizeBytes > MAX_TELEMETRY_FILE_BYTES) {
    throw new DomainError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_TELEMETRY_FILE_BYTES}`,
      { sizeBytes, limitBytes: MAX_TELEMETRY_FILE_BYTES },
    );
  }
}
