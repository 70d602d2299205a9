import {readdirSync, readFileSync} from 'node:fs';
import openApi from '../../server/openapi.json';

const SCHEMA_REFERENCE_PATTERN = /(?:Schemas|\['schemas'\])\['(\w+)'\]/g;

function listReferencedSchemaNames() {
  return readdirSync('src', {recursive: true})
    .filter(path => /\.jsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .flatMap(source => [...source.matchAll(SCHEMA_REFERENCE_PATTERN)])
    .map(([, schemaName]) => schemaName);
}

// No type checker runs, so a renamed schema would otherwise go unnoticed.
it('defines every schema that JSDoc references', () => {
  const unknownNames = listReferencedSchemaNames().filter(
    schemaName => !(schemaName in openApi.components.schemas),
  );

  expect(unknownNames).toEqual([]);
});
