import { operations } from './api-document.js';
import { sendRequest } from './api-requests.js';
import { buildValidRequest } from './valid-requests.js';

// Reads come first and deletions last, so that each request finds its record.
const METHOD_ORDER = ['get', 'put', 'patch', 'post', 'delete'];

/** Sends every operation's valid request as `actor` and returns the responses. */
export async function sendAllOperations(scenario, actor) {
  const responses = [];
  for (const method of METHOD_ORDER) {
    for (const operation of operations.filter((candidate) => candidate.method === method)) {
      responses.push(await sendRequest(actor, operation, buildValidRequest(scenario, operation)));
    }
  }
  return responses;
}
