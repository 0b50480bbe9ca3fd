/** An expected failure. `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{cause?: unknown}} [options]
   */
  constructor(code, message, {cause} = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.cause = cause;
  }
}
