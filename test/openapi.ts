import openApiDocument from '../server/openapi.json';

/** Returns the properties of a named schema in the server's contract, with their limits. */
export function getContractProperties(schemaName) {
  return openApiDocument.components.schemas[schemaName].properties;
}
