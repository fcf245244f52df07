/**
 * A refusal that the client receives. `code` selects the translation `errors.<code>`; `details` are
 * its interpolation values and are added to the response body.
 */
export class ApiError extends Error {
  constructor(statusCode, code, details = {}) {
    super(code);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Returns `row`, or throws 404. A row that the viewer may not see is reported as missing. */
export function requireFound(row) {
  if (!row) {
    throw new ApiError(404, 'not_found');
  }
  return row;
}

export function exitOnError(error) {
  process.stderr.write(`${error instanceof OperatorError ? error.message : error.stack}\n`);
  process.exit(1);
}
