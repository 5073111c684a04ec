import { mediaUploadKinds } from './mediaUploadKinds';
import { telemetryUploadKinds } from './telemetryUploadKinds';

/**
 * A kind is `{ label, begin(api, upload), finish(api, upload) }`. `begin` returns the API's Upload,
 * and `finish` tells the server that every byte has arrived. Both are repeated after a lost
 * response, so both must be idempotent. With `deletesRecordOnCancel`, cancelling one upload deletes
 * its record and that record's other uploads. Kinds upload concurrently, each one file at a time.
 */
export const UPLOAD_KINDS = { ...telemetryUploadKinds, ...mediaUploadKinds };
