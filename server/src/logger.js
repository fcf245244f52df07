import pino from 'pino';

// The message of a database, SMTP or parser error can quote member data, so only frames are kept.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    routine: error.routine,
    frames: error.stack?.match(/(?<=^ {4}at ).*/gm),
  };
}

/** At level `debug`, errors are logged whole, so the log can contain member data. */
export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino(
    { level, serializers: level === 'debug' ? {} : { err: serializeError } },
    destination,
  );
}
