/** Validates values against the server's OpenAPI file, and builds minimal valid ones. */
import { randomUUID } from 'node:crypto';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import openApi from '../../server/openapi.json';

const { schemas } = openApi.components;

// Closed schemas report a misspelled or removed field, which the server would ignore.
const closedSchemas = Object.fromEntries(
  Object.entries(schemas).map(([name, schema]) => [
    name,
    schema.properties ? { additionalProperties: false, ...schema } : schema,
  ]),
);
const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
const validators = new Map();

export const OPERATIONS = Object.entries(openApi.paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      path,
      method,
      ...operation,
    })),
);

export const getJsonSchema = message =>
  message?.content?.['application/json']?.schema;

/** Returns a description of how `value` violates `schema`, or null. */
export function findViolation(schema, value) {
  if (!validators.has(schema)) {
    validators.set(
      schema,
      ajv.compile({ ...schema, components: { schemas: closedSchemas } }),
    );
  }
  const validate = validators.get(schema);
  return validate(value) ? null : JSON.stringify(validate.errors);
}

function buildString(format) {
  return (
    {
      uuid: randomUUID(),
      'date-time': new Date().toISOString(),
      date: '2027-01-01',
    }[format] ?? ''
  );
}

/** Builds the emptiest value of `schema`: null, 0, false, '', [] or the first enum member. */
export function buildMinimalValue(schema) {
  if (schema.$ref) {
    return buildMinimalValue(schemas[schema.$ref.split('/').pop()]);
  }
  if (schema.anyOf) {
    return buildMinimalValue(schema.anyOf.at(-1));
  }
  if (schema.type === 'object') {
    const names = schema.required ?? [];
    return Object.fromEntries(
      names.map(name => [name, buildMinimalValue(schema.properties[name])]),
    );
  }
  const valuesByType = {
    array: [],
    boolean: false,
    integer: 0,
    null: null,
    number: 0,
    string: buildString(schema.format),
  };
  return schema.const ?? schema.enum?.[0] ?? valuesByType[schema.type];
}

/** Builds a valid record of the named schema, with `fields` in place of its minimal values. */
export function buildRecord(schemaName, fields) {
  return { ...buildMinimalValue(schemas[schemaName]), ...fields };
}
