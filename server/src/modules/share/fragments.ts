import { APP_URL_SCHEME, logoMark } from '../../brand.js';
import type { Config } from '../../config.js';
import { renderPhoneLink } from '../../http/page.js';
import type { Image } from '../../storage/file-urls.js';
import { html, type Html } from '../../text/html.js';
import { isLandscape } from '../models/photos.js';
import type { ModelSummary } from '../models/schemas.js';
import type { Stat } from '../models/stats.js';
import { PREVIEW_SIZE } from './preview-image.js';
import { SHARE_STYLES } from './styles.js';

/** A longer value takes two columns. */
const MAX_SHORT_STAT_LENGTH = 7;

interface LinkPreview {
  title: string;
  description: string;
  path: string;
  query?: string;
}

export function renderHead(
  config: Config,
  { title, description, path, query = '' }: LinkPreview,
): Html {
  return html`<meta name="description" content="${description}" />
    <meta name="robots" content="noindex" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Chhavi" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${config.publicUrl}${path}${query}" />
    <meta property="og:image" content="${config.publicUrl}${path}/preview.jpg${query}" />
    <meta property="og:image:type" content="image/jpeg" />
    <meta property="og:image:width" content="${PREVIEW_SIZE.width}" />
    <meta property="og:image:height" content="${PREVIEW_SIZE.height}" />
    <meta name="twitter:card" content="summary_large_image" />
    <style>
      ${SHARE_STYLES}
    </style>`;
}

interface ImageOptions {
  alt: string;
  sizes: string;
  loading: 'eager' | 'lazy';
}

export function getPictureClass(image: Image): string {
  return isLandscape(image) ? 'picture landscape' : 'picture';
}

export function renderImage(image: Image, { alt, sizes, loading }: ImageOptions): Html {
  return html`<img
    class="${getPictureClass(image)}"
    src="${image.variants.at(-1)?.url}"
    srcset="${image.variants.map(({ url, width }) => `${url} ${width}w`).join(', ')}"
    sizes="${sizes}"
    loading="${loading}"
    alt="${alt}"
  />`;
}

export function renderCover(
  model: ModelSummary,
  options: Pick<ImageOptions, 'sizes' | 'loading'>,
): Html {
  if (model.cover) {
    return renderImage(model.cover, { ...options, alt: model.displayName });
  }
  return html`<svg class="picture" viewBox="0 0 64 80" role="img" aria-label="No photo yet">
    <path d="${logoMark.archPath}" fill="none" stroke="currentColor" stroke-width="4" />
    <path d="${logoMark.figurePath}" fill="currentColor" />
  </svg>`;
}

export function renderStats(stats: Stat[]): Html {
  const items = stats.map(
    ({ label, value, imperialValue }) =>
      html`<div class="${value.length > MAX_SHORT_STAT_LENGTH && 'long'}">
        <dt>${label}</dt>
        <dd>${value}</dd>
        ${imperialValue && html`<dd>${imperialValue}</dd>`}
      </div>`,
  );
  return html`<dl class="stats">${items}</dl>`;
}

export function renderOpenInAppButton(appPath: string): Html {
  return html`<a class="button" href="${APP_URL_SCHEME}://${appPath}">Open in Chhavi</a>`;
}

export function renderCompCardButton(model: ModelSummary, label: string): Html {
  return html`<a class="button secondary" href="/models/${model.id}/comp-card.pdf" rel="nofollow"
    >${label}</a
  >`;
}

export function renderContactDetails({ agencyEmail, agencyPhone }: Config): Html {
  return html`<footer>
    <h2 class="overline rule">Bookings</h2>
    <a href="mailto:${agencyEmail}">${agencyEmail}</a>
    ${agencyPhone && renderPhoneLink(agencyPhone)}
  </footer>`;
}
