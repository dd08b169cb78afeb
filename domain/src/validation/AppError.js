/** An expected failure. `code` is stable and machine-readable; `message` is shown to the athlete. */
export class AppError extends Error {
  constructor(code, message, { requestId = null, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.requestId = requestId;
  }
}
