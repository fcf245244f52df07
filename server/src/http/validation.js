import { ApiError } from '../errors.js';

export class ValidationError extends ApiError {
  constructor(issues) {
    super(400, 'invalid_input');
    this.issues = issues;
  }
}

/** Returns `input` as parsed by the zod `schema`, or throws a ValidationError. */
export function parseInput(schema, input) {
  // Each issue carries its input, so that its message can tell a missing value from a wrong one.
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    throw new ValidationError(result.error.issues);
  }
  return result.data;
}

export function compileValidator({ schema }) {
  return (input) => {
    try {
      // Fastify passes null for a request without a body.
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      return { error };
    }
  };
}
