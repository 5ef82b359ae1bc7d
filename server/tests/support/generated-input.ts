import fc from 'fast-check';
import type { z } from 'zod';
import type { Operation } from '../../tools/api-document';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(
      '\0',
      '\ud800',
      '\udfff',
      '\u202e',
      "'",
      '"',
      '\\',
      '%',
      '{',
      '\n',
      'word ',
    ),
    size: 'medium',
  }),
  fc.constantFrom('', ' ', '__proto__', 'x'.repeat(5000)),
);

const awkwardMoment = fc.constantFrom(
  '0000-01-01T00:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
  '2027-03-01T12:00:00Z',
);

const anything = fc.oneof(
  awkwardText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(1e21, -1, 0.5),
);

function textFor(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<string> {
  if (schema.format === 'uuid') return fc.oneof(fc.uuid(), fc.constantFrom(...knownIds));
  if (schema.format === 'date-time') return awkwardMoment;
  if (schema.pattern?.includes('@')) return fc.emailAddress();
  return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : awkwardText;
}

function validFor(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<unknown> {
  const part = (inner: unknown): fc.Arbitrary<unknown> => valueFor(inner as JsonSchema, knownIds);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(part));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const fields = Object.entries(schema.properties ?? {}).map(([name, inner]) => [
    name,
    part(inner),
  ]);
  switch (schema.type) {
    case 'object':
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
      });
    case 'array':
      return fc.array(part(schema.items), { maxLength: 2 });
    case 'string':
      return textFor(schema, knownIds);
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Mostly what the schema allows, at its most awkward; now and then anything at all. */
function valueFor(schema: JsonSchema, knownIds: string[]): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: validFor(schema, knownIds), weight: 9 },
    { arbitrary: anything, weight: 1 },
  );
}

/** Requests for a route, generated from its schemas. */
export function inputsFor(
  path: string,
  { parameters = [], requestBody }: Operation,
  knownIds: string[],
): fc.Arbitrary<{ url: string; body: unknown }> {
  const [content] = Object.values(requestBody?.content ?? {});
  const values = fc.tuple(...parameters.map(({ schema }) => valueFor(schema, knownIds)));
  const url = values.map((drawn) =>
    parameters.reduce((address, { in: place, name }, index) => {
      const pair = String(new URLSearchParams({ [name]: String(drawn[index]) }));
      if (place === 'query') return `${address}&${pair}`;
      return address.replace(`{${name}}`, () => pair.slice(name.length + 1));
    }, `${path}?`),
  );
  return fc.record({
    url,
    body: content ? valueFor(content.schema, knownIds) : fc.constant(undefined),
  });
}
