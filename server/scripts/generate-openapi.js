// Joins the features' openapi.yaml files into server/openapi.yaml. With --check, it only compares.
import { readFileSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import YAML from 'yaml';

const OUTPUT_PATH = 'openapi.yaml';
const HEADER = '# Generated from src/**/openapi.yaml by `npm run generate:api`. Do not edit.\n';
const ERROR_RESPONSE = { $ref: '#/components/responses/Error' };

const readYaml = (filePath) => YAML.parse(readFileSync(filePath, 'utf8'));

function addEntries(target, entries = {}) {
  for (const [name, entry] of Object.entries(entries)) {
    if (name in target) {
      throw new Error(`${name} is declared by two features`);
    }
    target[name] = entry;
  }
}

const document = readYaml('src/http/openapi.yaml');
for (const filePath of globSync('src/features/**/*openapi.yaml').sort()) {
  const { paths, schemas } = readYaml(filePath);
  addEntries(document.paths, paths);
  addEntries(document.components.schemas, schemas);
}
for (const operation of Object.values(document.paths).flatMap(Object.values)) {
  operation.responses.default = ERROR_RESPONSE;
}

const text = HEADER + YAML.stringify(document, { aliasDuplicateObjects: false, lineWidth: 100 });
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, text);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== text) {
  console.error('server/openapi.yaml is stale. Run `npm run generate:api`.');
  process.exitCode = 1;
}
