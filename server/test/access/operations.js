import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import YAML from 'yaml';

const document = YAML.parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

/** Every operation of the API contract. */
export const OPERATIONS = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    id: operation.operationId,
    isPublic: operation.security?.length === 0,
    takesId:
      path.includes('{') || JSON.stringify(operation.requestBody ?? {}).includes('schemas/Id'),
    /** Returns the arguments of an API client's `request`. A missing parameter is a random ID. */
    createRequest: ({ params = {}, query = '', body } = {}) => [
      method.toUpperCase(),
      path.replace(/\{(\w+)\}/g, (_match, name) => params[name] ?? randomUUID()) + query,
      body ?? (operation.requestBody?.content['application/json'] && {}),
    ],
  })),
);
