import type { Response } from 'express';
import { z } from 'zod';
import type { Config } from '../../config.js';
import { getClientNetwork } from '../../http/client-network.js';
import { ApiError } from '../../http/errors.js';
import { parseFormBody } from '../../http/form-body.js';
import { sendPage } from '../../http/page.js';
import { defineRoute } from '../../http/route.js';
import { html } from '../../text/html.js';
import { credentialsSchema } from '../auth/schemas.js';
import { deleteAccountByCredentials } from './deletion-service.js';

const deletionFormSchema = credentialsSchema.extend({
  confirmed: z.literal('yes', 'Tick the box to confirm'),
});

const FORM_STYLES = html`<style>
  ul {
    margin: 0;
    padding-left: 20px;
  }
  li + li {
    margin-top: 6px;
  }
  .confirmation {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    font-size: 16px;
    font-weight: 400;
  }
  .confirmation input {
    appearance: none;
    flex: none;
    display: grid;
    place-content: center;
    width: 24px;
    height: 24px;
    margin: 0;
    padding: 0;
    border: 1.5px solid var(--textMuted);
    border-radius: 7px;
  }
  .confirmation input:checked {
    border-color: var(--danger);
    background: var(--danger);
  }
  .confirmation input:checked::after {
    content: '';
    width: 5px;
    height: 10px;
    border: solid var(--canvas);
    border-width: 0 2px 2px 0;
    transform: translateY(-1px) rotate(45deg);
  }
  form .button {
    margin: 12px 0 24px;
    background: var(--danger);
  }
</style>`;

/** The form's `action` fragment scrolls a refusal into view. */
function sendForm(response: Response, config: Config, email = '', errorMessage?: string): void {
  sendPage(response, {
    title: 'Delete your account',
    head: FORM_STYLES,
    body: html`<p class="overline">Talent and staff</p>
      <h1>Delete your account</h1>
      <p>
        Deleting takes effect at once and can’t be undone. You can do it here, or under Settings in
        the Chhavi app.
      </p>
      <h2>What goes</h2>
      <ul>
        <li>Your email, password and settings</li>
        <li>
          For talent: your place on the public roster, your bio, Instagram and every measurement
          except height
        </li>
        <li>
          For talent: photos and videos that weren’t approved, and the locations of your check-ins
        </li>
      </ul>
      <h2>What stays with the agency</h2>
      <ul>
        <li>
          For talent: an unpublished record (name, division, city, height, hair and eyes), your
          approved portfolio and booking history
        </li>
        <li>For staff: the bookings, clients and other records you worked on</li>
      </ul>
      <h2>Confirm it’s you</h2>
      <form method="post" action="#error">
        ${errorMessage && html`<p id="error" class="error" role="alert">Nothing was deleted. ${errorMessage}</p>`}
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="username"
          required
        />
        <label for="password">Password</label>
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="current-password"
          required
        />
        <label class="confirmation">
          <input name="confirmed" type="checkbox" value="yes" required />
          I understand this can’t be undone
        </label>
        <button class="button">Delete my account</button>
      </form>
      <p>
        Can’t sign in? Write to
        <a href="mailto:${config.agencyEmail}">${config.agencyEmail}</a> from your account’s email.
        Our <a href="/privacy">privacy notice</a> has the details.
      </p>`,
  });
}

/** Google Play requires a way to delete an account without the app. */
export const deletionPageRoutes = [
  defineRoute({
    operationId: 'getAccountDeletionPage',
    summary: 'The web page for deleting an account',
    method: 'get',
    path: '/delete-account',
    access: 'public',
    contentType: 'text/html',
    handle: ({ dependencies, response }) => sendForm(response, dependencies.config),
  }),
  defineRoute({
    operationId: 'submitAccountDeletionPage',
    summary: 'Delete an account from the web page',
    method: 'post',
    path: '/delete-account',
    access: 'public',
    formBody: { contentType: 'application/x-www-form-urlencoded', schema: deletionFormSchema },
    contentType: 'text/html',
    async handle({ dependencies, request, response }) {
      try {
        const credentials = await parseFormBody(request, response, deletionFormSchema);
        await deleteAccountByCredentials(dependencies, credentials, getClientNetwork(request));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const typedEmail = z.string().catch('').parse(request.body?.email);
        const errorMessage = error.options.errors?.[0]?.message ?? error.message;
        sendForm(response.status(error.status), dependencies.config, typedEmail, errorMessage);
        return;
      }
      sendPage(response, {
        title: 'Account deleted',
        body: html`<p class="overline">Talent and staff</p>
          <h1>Your account is deleted</h1>
          <p>
            You’ve been signed out everywhere. Uninstall the app to remove anything still saved on
            your phone.
          </p>`,
      });
    },
  }),
];
