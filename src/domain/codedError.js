/** An expected failure. Screens translate `code`, as they do the server's. */
export class CodedError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
  }
}
