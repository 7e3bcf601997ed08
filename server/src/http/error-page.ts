import type { Response } from 'express';
import { html } from '../text/html.js';
import { sendPage } from './page.js';

/** Sends a refusal or failure to a browser, which would show problem details as raw JSON. */
export function sendErrorPage(response: Response, status: number, detail: string): void {
  const title = status === 404 ? 'This link isn’t available' : 'We couldn’t open this';
  sendPage(response.status(status), {
    title,
    body: html`<h1>${title}</h1>
      <p>${detail}</p>
      ${status === 404 && html`<p>If someone sent you this link, ask them for a new one.</p>`}`,
  });
}
