import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

// The server ignores an unknown field, so a misspelled optional one would be
// lost silently. Here it is an error.
const components = JSON.parse(
  JSON.stringify(openApi.components),
  (key, schema) =>
    key === 'payload' ? {...schema, unevaluatedProperties: false} : schema,
);

const ajv = addFormats(new Ajv({strict: false}));
// Tests use readable ids.
ajv.addFormat('uuid', true);
ajv.addSchema({components}, 'openapi');

/** Describes how `value` violates a schema of server/openapi.json, or returns null. */
export function findSchemaError(schemaName, value) {
  const validate = ajv.getSchema(`openapi#/components/schemas/${schemaName}`);
  if (validate(value)) {
    return null;
  }
  const messages = validate.errors.map(({instancePath, message, params}) =>
    `${instancePath} ${message} ${params.unevaluatedProperty ?? ''}`.trim(),
  );
  return [...new Set(messages)].join('; ');
}
