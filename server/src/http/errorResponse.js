import { MAX_PAYLOAD_BYTES } from '@stoopside/domain/limits';
import { createErrorMap } from '@stoopside/domain/validationMessages';
import { ApiError } from '../errors.js';
import { getTranslator } from '../localization/translator.js';
import { ValidationError } from './validation.js';

// The spec fixes this body exactly, in every language.
const NEEDS_VOUCH_BODY = { error: 'Needs a vouch' };

function describeValidationError({ issues, code }, t) {
  const getMessage = createErrorMap(t);
  const fields = {};
  for (const issue of issues) {
    fields[issue.path.join('.') || 'body'] ??= getMessage(issue);
  }
  const [field, message] = Object.entries(fields)[0];
  return { error: `${field}: ${message}`, code, fields };
}

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'payload_too_large', { maxKilobytes: MAX_PAYLOAD_BYTES / 1024 });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'malformed_request', { reason: error.message });
  }
  return new ApiError(500, 'server_error');
}

/** Converts any thrown error into the `{ statusCode, body }` that HTTP and sockets both send. */
export function createErrorResponse(error, { languageTag, logger }) {
  const t = getTranslator(languageTag);
  const { statusCode, code, details } = toApiError(error);
  if (code === 'server_error') {
    logger.error({ err: error }, 'Unhandled error');
  }
  if (error instanceof ValidationError) {
    return { statusCode, body: describeValidationError(error, t) };
  }
  if (code === 'needs_vouch') {
    return { statusCode, body: NEEDS_VOUCH_BODY };
  }
  return { statusCode, body: { error: t(`errors.${code}`, details), code, ...details } };
}
