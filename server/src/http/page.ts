import type { Response } from 'express';
import { brandColors as colors, logoMark } from '../brand.js';
import { Html, html } from '../text/html.js';

const BASE_STYLES = new Html(`
@font-face { font-family: 'Serif Display'; src: url(/fonts/serif.ttf); font-display: swap }
@font-face { font-family: Outfit; src: url(/fonts/sans.ttf); font-display: swap }
@font-face { font-family: Outfit; font-weight: 600; src: url(/fonts/sans-semibold.ttf); font-display: swap }
@font-face { font-family: Space Mono; src: url(/fonts/mono.ttf); font-display: swap }
:root { color-scheme: dark; ${Object.entries(colors)
  .map(([name, value]) => `--${name}: ${value};`)
  .join(' ')} }
* { box-sizing: border-box }
body { margin: 0; background: var(--canvas); color: var(--textPrimary); font: 16px/24px Outfit, system-ui, sans-serif; overflow-wrap: anywhere }
.brand, main { max-width: var(--pageWidth, 480px); margin: 0 auto; padding: 20px }
main { padding-bottom: 56px }
.brand { display: flex; align-items: center; gap: 10px; font: 28px/36px 'Serif Display', Georgia, serif }
h1, h2 { font-family: 'Serif Display', Georgia, serif; font-weight: 400; margin: 0 0 12px }
h1 { font-size: 36px; line-height: 42px }
h2 { font-size: 22px; line-height: 28px; margin-top: 32px }
p, li { color: var(--textSecondary); text-wrap: pretty }
p { margin: 0 0 16px }
a { color: var(--accent) }
.overline { font: 11px/16px 'Space Mono', monospace; letter-spacing: 1.4px; text-transform: uppercase; color: var(--accent); margin: 0 0 6px }
.button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 52px; padding: 0 20px; margin-top: 12px; border: 0; border-radius: 14px; background: var(--accent); color: var(--onAccent); font: 600 16px Outfit, system-ui, sans-serif; text-decoration: none; cursor: pointer }
.button.secondary { background: var(--input); color: var(--textPrimary); border: 1px solid var(--border) }
.button.outline { background: none; color: var(--accent); border: 1px solid var(--accent) }
form .button { margin-top: 24px }
label { display: block; margin: 16px 0 6px; font-size: 14px; font-weight: 600 }
input { width: 100%; height: 48px; padding: 0 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--input); color: inherit; font: inherit }
input[readonly] { text-overflow: ellipsis; background: none; color: var(--textSecondary) }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
:target { scroll-margin-top: 20px }
.error { padding: 12px 16px; border-radius: 12px; background: ${colors.danger}24; color: var(--textPrimary); font-size: 14px; line-height: 20px }
`);

export function renderPhoneLink(phone: string): Html {
  return html`<a href="tel:${phone.replace(/[^+\d]/g, '')}">${phone}</a>`;
}

interface PageContent {
  title: string;
  /** Extra `<meta>` and `<style>` elements. */
  head?: Html;
  body: Html;
}

/** Sends a branded page that needs no JavaScript. */
export function sendPage(response: Response, { title, head, body }: PageContent): void {
  const page = html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${colors.canvas}" />
        <title>${title} · Chhavi</title>
        <style>
          ${BASE_STYLES}
        </style>
        ${head}
      </head>
      <body>
        <header class="brand">
          <svg viewBox="0 0 64 80" height="30" fill="${colors.accent}" aria-hidden="true">
            <path
              d="${logoMark.archPath}"
              fill="none"
              stroke="${colors.accent}"
              stroke-width="4"
              stroke-linejoin="round"
            />
            <path d="${logoMark.figurePath}" />
          </svg>
          Chhavi
        </header>
        <main>${body}</main>
      </body>
    </html>`;
  response.set('Cache-Control', 'no-store').type('html').send(page.markup);
}
