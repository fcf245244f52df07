import {
  array,
  boolean,
  constant,
  constantFrom,
  double,
  integer,
  jsonValue,
  oneof,
  record,
  string,
  uuid,
} from 'fast-check';
import * as z from 'zod';

const SAMPLE_UUID = '00000000-0000-4000-8000-000000000000';
const EDGE_NUMBERS = [0, -1, 1, 1.5, 90, -90, 180, -180, 2 ** 31, 2 ** 53, 1e308, 5e-324];
const EDGE_TIMES = [
  '2027-01-09T15:00:00Z',
  '2027-03-14T02:30',
  '2027-01-11',
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
];
const EDGE_TEXTS = [
  '',
  ' ',
  'Oak chair',
  'nul\0byte',
  'lone \uD83E',
  '🪑'.repeat(80),
  'a'.repeat(3000),
  "'; --",
  'a & | ! :* (b',
  '%_\\',
  '{{max}} $t(x)',
  '__proto__',
  'constructor',
  'America/New_York',
  '+05:00',
  '…´¨',
];
const CURSOR_VALUES = [...EDGE_NUMBERS, ...EDGE_TIMES, SAMPLE_UUID, 'listing', true, null];

const encodeCursor = (values) =>
  Buffer.from(JSON.stringify([...values, SAMPLE_UUID])).toString('base64url');
const cursorArbitrary = array(constantFrom(...CURSOR_VALUES), { minLength: 1, maxLength: 3 }).map(
  encodeCursor,
);
const textArbitrary = oneof(
  constant('Oak chair'),
  constantFrom(...EDGE_TEXTS),
  string({ unit: 'binary' }),
);

/** Draws from `typedArbitrary` in most cases, so that most inputs get past validation. */
const mixArbitraries = (typedArbitrary, untypedArbitrary) =>
  oneof({ arbitrary: typedArbitrary, weight: 7 }, { arbitrary: untypedArbitrary, weight: 1 });

function createStringArbitrary(schema, name) {
  if (name === 'cursor') {
    return cursorArbitrary;
  }
  if (schema.format?.startsWith('date') || name.endsWith('At')) {
    return constantFrom(...EDGE_TIMES);
  }
  return schema.format === 'uuid' ? uuid() : textArbitrary;
}

function createTypedArbitrary(schema, name, knownValues) {
  if (name in knownValues) {
    return constant(knownValues[name]);
  }
  if (schema.anyOf) {
    return oneof(...schema.anyOf.map((option) => createTypedArbitrary(option, name, knownValues)));
  }
  if (schema.enum) {
    return constantFrom(...schema.enum);
  }
  const range = { min: schema.minimum, max: schema.maximum };
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([key, fieldSchema]) => [
        key,
        mixArbitraries(
          createTypedArbitrary(fieldSchema, key, knownValues),
          oneof(jsonValue(), textArbitrary),
        ),
      ]);
      return record(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return array(createTypedArbitrary(schema.items, name, knownValues), { maxLength: 4 });
    case 'integer':
      return oneof(integer(range), constantFrom(...EDGE_NUMBERS));
    case 'number':
      return oneof(double(range), constantFrom(...EDGE_NUMBERS));
    case 'boolean':
      return boolean();
    case 'null':
      return constant(null);
    default:
      return createStringArbitrary(schema, name);
  }
}

/** Generates valid, extreme and invalid inputs for a zod object schema. `knownValues` are by field name. */
export function createInputArbitrary(schema, knownValues) {
  const jsonSchema = z.toJSONSchema(schema ?? z.object({}), {
    io: 'input',
    unrepresentable: 'any',
  });
  return createTypedArbitrary(jsonSchema, '', knownValues);
}
