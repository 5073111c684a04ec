/**
 * A refusal by a business rule. `code` is stable and the app maps it to the user's words;
 * `message` is technical English for logs and API clients.
 */
export class DomainError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}
