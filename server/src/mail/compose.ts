import { brandColors as colors } from '../brand.js';
import { html, type Html } from '../text/html.js';
import type { Mail } from './mailer.js';

const SERIF = "Georgia, 'Times New Roman', serif";
const SANS = 'Helvetica, Arial, sans-serif';
const MONO = 'Menlo, Consolas, monospace';

interface Detail {
  label: string;
  value: string;
}

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  paragraphs: string[];
  details?: Detail[];
  action?: { label: string; url: string };
  footnote?: string;
}

function renderDetail({ label, value }: Detail): Html {
  const labelStyle = `font:11px/16px ${MONO};letter-spacing:1.4px;text-transform:uppercase;color:${colors.textMuted}`;
  return html`<div style="padding:12px 0;border-top:1px solid ${colors.border}">
    <div style="${labelStyle}">${label}</div>
    <div style="color:${colors.textPrimary};white-space:pre-line">${value}</div>
  </div>`;
}

function renderHtml({ heading, paragraphs, details = [], action, footnote }: MailContent): string {
  const buttonStyle = `display:block;margin:20px 0 12px;padding:14px;border-radius:14px;background:${colors.accent};color:${colors.onAccent};font-weight:bold;text-align:center;text-decoration:none`;
  const cardStyle = `margin:20px 0;padding:24px 20px 12px;border-radius:16px;background:${colors.surface}`;
  const headingStyle = `margin:0 0 12px;font:28px/34px ${SERIF};color:${colors.textPrimary}`;
  return html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="dark" />
      </head>
      <body style="margin:0;padding:28px 16px;background:${colors.canvas}">
        <div
          style="max-width:480px;margin:auto;font:16px/24px ${SANS};color:${colors.textSecondary};word-break:break-word"
        >
          <div style="font:bold 26px/32px ${SERIF};color:${colors.accent}">Chhavi</div>
          <div style="${cardStyle}">
            <h1 style="${headingStyle}">${heading}</h1>
            ${paragraphs.map((text) => html`<p style="margin:0 0 16px">${text}</p>`)}
            ${details.map(renderDetail)}
            ${action && html`<a href="${action.url}" style="${buttonStyle}">${action.label}</a>`}
          </div>
          <div style="font-size:13px;line-height:20px;color:${colors.textMuted}">${footnote}</div>
        </div>
      </body>
    </html>`.markup;
}

function renderText({ heading, paragraphs, details = [], action, footnote }: MailContent): string {
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [heading, ...paragraphs, detailLines, action && `${action.label}: ${action.url}`, footnote]
    .filter(Boolean)
    .join('\n\n');
}

/** `query` is an address or "lat,lng". The link opens Google Maps, as an app or in a browser. */
export function createMapAction(query: string): MailContent['action'] {
  const url = `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
  return { label: 'Open in Maps', url };
}

export function createContactFootnote(agencyEmail: string): string {
  return `Questions? Write to ${agencyEmail}.`;
}

/** Renders one branded mail as both text and escaped HTML. */
export function composeMail(content: MailContent): Mail {
  const { to, subject } = content;
  return { to, subject, text: renderText(content), html: renderHtml(content) };
}
