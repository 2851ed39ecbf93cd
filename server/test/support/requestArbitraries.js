import fc from 'fast-check';

const HOSTILE_TEXTS = [
  '',
  '\u0000',
  'a\u0000b',
  "'; DROP TABLE claims; --",
  '$1 $yearId $$',
  '%_\\',
  "a:* & !(b' |",
  '__proto__',
  '../..',
  '0000-00',
  '2147483648',
  '-1',
  '1e309',
  '😀',
  '㎯'.repeat(100),
  'x'.repeat(3000),
];

const hostileText = fc.oneof(
  fc.constantFrom(...HOSTILE_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.bigInt().map(String),
);

/** Has the shape of a cursor, so that it reaches the checks behind the first. */
const forgedCursor = fc
  .tuple(fc.constantFrom('2025-06-01', '0000-01-01', '2025-02-31', '99999999999'), hostileText)
  .map((position) => `${Buffer.from(position.join(' ')).toString('base64url')}.AAAAAAAAAAAAAAAA`);

function formatParameter(value) {
  if (Array.isArray(value)) return value.map(formatParameter).join(',');
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/**
 * Returns a function that builds the fast-check arbitrary of an operation of the OpenAPI
 * `document`. Most values follow their schema, so that a request with one hostile value gets past
 * validation. `knownValues` has real values by parameter or property name.
 */
export function createRequestArbitraries(document, knownValues) {
  function resolveReference(node) {
    if (!node.$ref) return node;
    const [, , section, name] = node.$ref.split('/');
    return resolveReference(document.components[section][name]);
  }

  function createValidValue(schema, name) {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    switch ([schema.type].flat()[0]) {
      case 'object': {
        const properties = Object.entries(schema.properties).map(([key, property]) => [
          key,
          createValue(property, key),
        ]);
        return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required });
      }
      case 'array':
        return fc.uniqueArray(createValue(schema.items, name), { maxLength: 3 });
      case 'integer':
        return fc.integer({ min: schema.minimum, max: schema.maximum });
      case 'boolean':
        return fc.boolean();
      default:
        if (name === 'cursor') return forgedCursor;
        return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : hostileText;
    }
  }

  function createValue(schemaOrReference, name) {
    const schema = resolveReference(schemaOrReference);
    const validValue = createValidValue(schema, name);
    const hasKnownValues = knownValues[name] && schema.type !== 'array';
    return fc.oneof(
      {
        weight: 20,
        arbitrary: hasKnownValues ? fc.constantFrom(...knownValues[name]) : validValue,
      },
      { weight: 4, arbitrary: validValue },
      { weight: 1, arbitrary: fc.oneof(hostileText, fc.jsonValue({ maxDepth: 2 })) },
    );
  }

  function createParameters(operation, location) {
    const parameters = (operation.parameters ?? [])
      .map(resolveReference)
      .filter((parameter) => parameter.in === location);
    const entries = parameters.map(({ name, schema, required }) => {
      const entry = createValue(schema, name).map((value) => [name, formatParameter(value)]);
      return required ? entry : fc.option(entry, { freq: 2 });
    });
    return fc.tuple(...entries).map((values) => Object.fromEntries(values.filter(Boolean)));
  }

  return (operation) => {
    const bodySchema = operation.requestBody?.content['application/json'].schema;
    return fc.record({
      path: createParameters(operation, 'path'),
      query: createParameters(operation, 'query'),
      headers: createParameters(operation, 'header'),
      body: bodySchema ? createValue(bodySchema) : fc.constant(undefined),
    });
  };
}
