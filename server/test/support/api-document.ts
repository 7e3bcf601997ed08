import { readFileSync } from 'node:fs';

export const apiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Every operation in openapi.json, with its `path` and `method`. */
export const operations = Object.entries(apiDocument.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, path, method })),
);

export function getBodyContentType(operation) {
  return Object.keys(operation.requestBody?.content ?? {})[0];
}

function listNestedFields(path, schema) {
  if (schema.$ref) {
    return listNestedFields(path, apiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const members = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (members) return members.flatMap((member) => listNestedFields(path, member));

  const children = Object.entries(schema.items ? [schema.items] : (schema.properties ?? {}));
  return [
    { path, schema },
    ...children.flatMap(([key, child]) => listNestedFields([...path, key], child)),
  ];
}

/**
 * Lists an operation's input at every depth as `{ path, schema }`, once for each member of a union.
 * A path starts with `path`, `query`, `header` or `body`, and addresses an array's first item.
 */
export function listInputFields(operation) {
  const bodySchema = operation.requestBody?.content[getBodyContentType(operation)].schema;
  return [
    ...(operation.parameters ?? []).flatMap((parameter) =>
      listNestedFields([parameter.in, parameter.name], parameter.schema),
    ),
    ...(bodySchema ? listNestedFields(['body'], bodySchema) : []),
  ];
}
