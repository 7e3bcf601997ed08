import { getBodyContentType } from './api-document.js';

/*
 * A request is `{ path, query, header, body }`, keyed by the parameter names in openapi.json. Its
 * values may be invalid, so they are encoded without validation.
 */

function toText(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function listTextEntries(values) {
  return Object.entries(values ?? {}).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((item) => [name, toText(item)]),
  );
}

function encodeValue(value) {
  return encodeURIComponent(String(toText(value)).toWellFormed());
}

function attachParts(pendingRequest, parts) {
  for (const [name, value] of Object.entries(parts ?? {})) {
    if (value instanceof Uint8Array) pendingRequest.attach(name, Buffer.from(value), 'upload');
    else if (value !== undefined) pendingRequest.field(name, toText(value));
  }
  return pendingRequest;
}

/** Starts `request` without its body. */
export function startRequest(agent, operation, request) {
  const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => encodeValue(request.path[name]));
  const query = new URLSearchParams(listTextEntries(request.query));
  const headers = listTextEntries(request.header).map(([name, text]) => [name, encodeValue(text)]);
  return agent[operation.method](`${path}?${query}`).set(Object.fromEntries(headers));
}

export function sendRequest(agent, operation, request) {
  const pendingRequest = startRequest(agent, operation, request);
  switch (getBodyContentType(operation)) {
    case 'application/json':
      return pendingRequest.type('json').send(JSON.stringify(request.body));
    case 'application/x-www-form-urlencoded':
      return pendingRequest
        .type('form')
        .send(`${new URLSearchParams(listTextEntries(request.body))}`);
    case 'multipart/form-data':
      return attachParts(pendingRequest, request.body);
    default:
      return pendingRequest;
  }
}

/** Returns a copy of `container` with `value` at `path`, creating any missing parent. */
export function replaceField(container, [key, ...childPath], value) {
  if (key === undefined) return value;
  const copy = /^\d+$/.test(key) ? Array.from(container ?? []) : { ...container };
  copy[key] = replaceField(copy[key], childPath, value);
  return copy;
}
