import { DomainError } from '@outlap/domain/errors';

/** A failure that another attempt would repeat. `code` is a key of MEDIA_FAILURE_MESSAGES. */
export class MediaError extends DomainError {}
