import * as z from 'zod';

const ACCESS_LABELS = {
  public: 'Anyone',
  suspended: 'Anyone signed in',
  pending: 'Pending and active members',
  active: 'Active members',
  moderator: 'Moderators',
};

const INTRODUCTION = `# API reference

Generated from the route schemas by \`npm run docs:api\`. [api.md](api.md) has the conventions.
A field that ends in \`?\` is optional.`;

function describeFields({ properties = {}, required = [] }) {
  const fields = Object.entries(properties).map(
    ([name, schema]) => `${name}${required.includes(name) ? '' : '?'}: ${describeType(schema)}`,
  );
  return fields.length > 0 ? `{ ${fields.join(', ')} }` : 'object';
}

function describeRange({ minLength, minimum, minItems, maxLength, maximum, maxItems }) {
  const max = maxLength ?? maximum ?? maxItems;
  return max < Number.MAX_SAFE_INTEGER ? `(${minLength ?? minimum ?? minItems ?? 0}..${max})` : '';
}

function describeType(schema) {
  if (schema.anyOf) {
    return schema.anyOf.map(describeType).join(' | ');
  }
  if (schema.enum) {
    return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
  }
  if (schema.type === 'object') {
    return describeFields(schema);
  }
  const typeName = schema.items
    ? `[${describeType(schema.items)}]`
    : [schema.format ?? schema.type ?? 'any'].flat().join(' | ');
  return typeName + describeRange(schema);
}

function describePart(label, schema, io) {
  return schema
    ? [`- ${label}: \`${describeType(z.toJSONSchema(schema, { io, unrepresentable: 'any' }))}\``]
    : [];
}

function describeResponse([statusCode, schema]) {
  return statusCode === '204' ? ['- 204'] : describePart(statusCode, schema, 'output');
}

function describeRoute({ method, url, config, schema }) {
  const parts = [
    ...describePart('Query', schema.querystring, 'input'),
    ...describePart('Body', schema.body, 'input'),
    ...Object.entries(schema.response ?? {}).flatMap(describeResponse),
  ];
  const summary = `${schema.summary}. ${ACCESS_LABELS[config?.access ?? 'active']}.`;
  return [`## ${method} ${url}`, summary, parts.join('\n')].filter(Boolean).join('\n\n');
}

/** Returns the Markdown reference for a list of Fastify route options. */
export function renderApiReference(routes) {
  const sortedRoutes = routes.toSorted((first, second) =>
    first.url.localeCompare(second.url, 'en'),
  );
  return `${[INTRODUCTION, ...sortedRoutes.map(describeRoute)].join('\n\n')}\n`;
}
