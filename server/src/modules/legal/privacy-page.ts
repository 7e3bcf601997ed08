import type { Response } from 'express';
import { renderPhoneLink, sendPage } from '../../http/page.js';
import { html, type Html } from '../../text/html.js';
import type { PrivacyNotice } from './schemas.js';

const STYLES = html`<style>
  :root {
    --pageWidth: 680px;
  }
  h2 {
    padding-top: 24px;
    border-top: 1px solid var(--border);
  }
  dt {
    font-weight: 600;
  }
  dd {
    margin: 2px 0 16px;
    color: var(--textSecondary);
  }
  .button {
    margin-top: 32px;
  }
</style>`;

function renderSection({ title, entries }: PrivacyNotice['sections'][number]): Html {
  return html`<h2>${title}</h2>
    <dl>
      ${entries.map(
        ({ label, text }) =>
          html`<dt>${label}</dt>
            <dd>${text}</dd>`,
      )}
    </dl>`;
}

export function sendPrivacyPage(
  response: Response,
  { introduction, sections, contact }: PrivacyNotice,
): void {
  sendPage(response, {
    title: 'Privacy notice',
    head: STYLES,
    body: html`<h1>Privacy notice</h1>
      <p>${introduction}</p>
      ${sections.map(renderSection)}
      <h2>Contact us</h2>
      <p>${contact.text}</p>
      <p><a href="mailto:${contact.email}">${contact.email}</a></p>
      ${contact.phone && html`<p>${renderPhoneLink(contact.phone)}</p>`}
      <a class="button secondary" href="/delete-account">Delete your account</a>`,
  });
}
