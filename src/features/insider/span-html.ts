import { isAllowedLink } from './links';
import type { ArticleSpan } from './types';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function convertSpanToHtml({ text, bold, italic, link }: ArticleSpan): string {
  let html = escapeHtml(text);
  if (italic) html = `<em>${html}</em>`;
  if (bold) html = `<strong>${html}</strong>`;
  if (link && isAllowedLink(link)) html = `<a href="${escapeHtml(link)}">${html}</a>`;
  return html;
}

export function convertSpansToHtml(spans: ArticleSpan[]): string {
  return spans.map(convertSpanToHtml).join('');
}
