import type { Response } from 'express';
import { z } from 'zod';
import { APP_URL_SCHEME } from '../../brand.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { parseFormBody } from '../../http/form-body.js';
import { sendPage } from '../../http/page.js';
import { defineRoute, type Route } from '../../http/route.js';
import { html } from '../../text/html.js';
import {
  linkQuerySchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  passwordChoiceSchema,
  type PasswordChoice,
} from './schemas.js';

/** A page that a mailed link opens. The app has a screen at the same `path`. */
interface PasswordPage {
  /** Part of the operation ids. */
  name: string;
  path: string;
  heading: string;
  submitLabel: string;
  successHeading: string;
  /** Throws a 410 unless `token` is valid. */
  getAccount(dependencies: Dependencies, token: string): Promise<{ email: string }>;
  savePassword(dependencies: Dependencies, choice: PasswordChoice): Promise<{ email: string }>;
}

const passwordFormSchema = z
  .object({
    password: passwordChoiceSchema.shape.password,
    confirmation: z.string().max(MAX_PASSWORD_LENGTH),
  })
  .refine((form) => form.password === form.confirmation, 'The two passwords don’t match');

/** The form's `action` fragment scrolls a refusal into view. */
function sendForm(
  response: Response,
  page: PasswordPage,
  { token, email, errorMessage }: { token: string; email: string; errorMessage?: string },
): void {
  sendPage(response, {
    title: page.heading,
    body: html`<p class="overline">Talent and staff</p>
      <h1>${page.heading}</h1>
      <p>Have the app on this phone? Finish there and you’ll be signed in straight away.</p>
      <a class="button" href="${APP_URL_SCHEME}:/${page.path}?token=${token}">Open in Chhavi</a>
      <h2>Or continue here</h2>
      <form method="post" action="#error">
        ${errorMessage && html`<p id="error" class="error" role="alert">${errorMessage}</p>`}
        <label for="email">Email</label>
        <input id="email" type="email" value="${email}" autocomplete="username" readonly />
        <label for="password">New password (at least ${MIN_PASSWORD_LENGTH} characters)</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="new-password"
          minlength="${MIN_PASSWORD_LENGTH}"
          required
        />
        <label for="confirmation">Type it again</label>
        <input
          id="confirmation"
          name="confirmation"
          type="password"
          autocomplete="new-password"
          required
        />
        <button class="button outline">${page.submitLabel}</button>
      </form>`,
  });
}

function sendOutcome(response: Response, heading: string, message: string): void {
  sendPage(response, {
    title: heading,
    body: html`<p class="overline">Talent and staff</p>
      <h1>${heading}</h1>
      <p>${message}</p>
      <a class="button" href="${APP_URL_SCHEME}://sign-in">Open in Chhavi</a>`,
  });
}

function sendInvalidLinkPage(response: Response, error: unknown): void {
  if (!(error instanceof ApiError && error.status === 410)) throw error;
  sendOutcome(response.status(410), 'This link no longer works', error.message);
}

export function createPasswordPageRoutes(page: PasswordPage): Route[] {
  const sharedDefinition = {
    path: page.path,
    access: 'public',
    query: linkQuerySchema,
    contentType: 'text/html',
  } as const;

  return [
    defineRoute({
      ...sharedDefinition,
      operationId: `get${page.name}Page`,
      summary: 'The web page that the mailed link opens',
      method: 'get',
      async handle({ dependencies, query: { token }, response }) {
        try {
          const { email } = await page.getAccount(dependencies, token);
          sendForm(response, page, { token, email });
        } catch (error) {
          sendInvalidLinkPage(response, error);
        }
      },
    }),
    defineRoute({
      ...sharedDefinition,
      operationId: `submit${page.name}Page`,
      summary: 'Set the password from the web page',
      method: 'post',
      formBody: { contentType: 'application/x-www-form-urlencoded', schema: passwordFormSchema },
      async handle({ dependencies, query: { token }, request, response }) {
        let email = '';
        try {
          ({ email } = await page.getAccount(dependencies, token));
          const { password } = await parseFormBody(request, response, passwordFormSchema);
          await page.savePassword(dependencies, { token, password });
          sendOutcome(response, page.successHeading, `Sign in to the Chhavi app as ${email}.`);
        } catch (error) {
          if (error instanceof ApiError && error.status === 422) {
            const errorMessage = error.options.errors?.[0]?.message;
            sendForm(response.status(422), page, { token, email, errorMessage });
          } else {
            sendInvalidLinkPage(response, error);
          }
        }
      },
    }),
  ];
}
