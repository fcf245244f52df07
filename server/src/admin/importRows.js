import { readFile } from 'node:fs/promises';
import { createErrorMap } from '@stoopside/domain/validationMessages';
import * as z from 'zod';
import { OperatorError } from '../errors.js';
import { getTranslator } from '../localization/translator.js';

const MAX_REPORTED_VALUE_LENGTH = 60;
const DECIMAL_NUMBER = /^[-+−]?\d+([.,]\d+)?(e[-+]?\d+)?$/i;

export async function readImportFile(filePath) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath} as UTF-8 text: ${error.message}`);
  }
}

// Degrees stay below 1,000, so a comma is always a decimal separator.
function parseDegrees(value) {
  return DECIMAL_NUMBER.test(value)
    ? Number(String(value).replace('−', '-').replace(',', '.'))
    : value;
}

function createDegreesSchema(limit) {
  const message = `Must be decimal degrees from -${limit} to ${limit}.`;
  return z.preprocess(parseDegrees, z.number(message).min(-limit, message).max(limit, message));
}

export const latCellSchema = createDegreesSchema(90);
export const lngCellSchema = createDegreesSchema(180);

export const nonZeroCoordinatesCheck = z.refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
  path: ['lat'],
  error: 'Must not be 0, 0, which geocoders write for an unknown address.',
});

export function assertNoRowErrors(errors) {
  if (errors.length > 0) {
    throw new OperatorError(
      [...errors, `Nothing was imported. Errors: ${errors.length}.`].join('\n'),
    );
  }
}

function describeIssue({ label, values }, { path: [column], message }) {
  const value = String(values[column] ?? '').slice(0, MAX_REPORTED_VALUE_LENGTH);
  return `${label}, column ${column}, value ${JSON.stringify(value)}: ${message}`;
}

/**
 * Returns the `values` of each row `{ label, values, error? }` as parsed by the zod object `schema`.
 * If any row is invalid, throws one OperatorError that names the row and column of every error.
 */
export function validateRows(rows, schema) {
  const parseOptions = { error: createErrorMap(getTranslator('en')) };
  const results = rows.map(({ values }) => schema.safeParse(values, parseOptions));
  const errors = rows.flatMap((row, index) =>
    row.error
      ? [`${row.label}: ${row.error}`]
      : (results[index].error?.issues ?? []).map((issue) => describeIssue(row, issue)),
  );
  assertNoRowErrors(errors);
  return results.map(({ data }) => data);
}
