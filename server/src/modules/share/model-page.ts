import type { Response } from 'express';
import type { Config } from '../../config.js';
import { sendPage } from '../../http/page.js';
import { html, type Html } from '../../text/html.js';
import type { Media } from '../media/schemas.js';
import { isLandscape } from '../models/photos.js';
import type { Model } from '../models/schemas.js';
import { formatDivisionAndCity, listStats } from '../models/stats.js';
import {
  getPictureClass,
  renderCompCardButton,
  renderContactDetails,
  renderCover,
  renderHead,
  renderImage,
  renderOpenInAppButton,
  renderStats,
} from './fragments.js';

const FULL_WIDTH_SIZES = '(min-width: 760px) 500px, 90vw';
const HALF_WIDTH_SIZES = '(min-width: 760px) 250px, 45vw';

function renderPortfolioItem(item: Media, alt: string): Html {
  if (item.kind === 'video') {
    return html`<video
      class="${getPictureClass(item)}"
      src="${item.url}"
      poster="${item.variants.at(-1)?.url}"
      aria-label="${alt}"
      preload="none"
      controls
      playsinline
    ></video>`;
  }
  const image = renderImage(item, {
    alt,
    sizes: isLandscape(item) ? FULL_WIDTH_SIZES : HALF_WIDTH_SIZES,
    loading: 'lazy',
  });
  return html`<a href="${item.url}">${image}</a>`;
}

function renderPortfolio(model: Model): Html | null {
  const items = model.media
    .filter((item) => item.kind === 'video' || item.url !== model.cover?.url)
    .map((item, index) =>
      renderPortfolioItem(item, `${model.displayName}, ${item.kind} ${index + 1}`),
    );
  if (items.length === 0) return null;
  return html`<h2 class="overline rule">Portfolio</h2>
    <div class="portfolio">${items}</div>`;
}

export function sendModelPage(response: Response, config: Config, model: Model): void {
  const title = model.displayName;
  const description = `${formatDivisionAndCity(model)} · ${model.heightCm} cm. Portfolio, stats and comp card.`;
  sendPage(response, {
    title,
    head: renderHead(config, { title, description, path: `/share/models/${model.id}` }),
    body: html`<div class="profile">
        ${renderCover(model, { sizes: FULL_WIDTH_SIZES, loading: 'eager' })}
        <div>
          <p class="overline">${formatDivisionAndCity(model)}</p>
          <h1>${model.displayName}</h1>
          <div class="panel">${renderStats(listStats(model))}</div>
          ${renderOpenInAppButton(`models/${model.id}`)}
          ${renderCompCardButton(model, 'Download comp card')}
        </div>
      </div>
      ${renderPortfolio(model)}
      ${
        model.bio &&
        html`<h2 class="overline rule">About</h2>
          <p class="bio">${model.bio}</p>`
      }
      ${renderContactDetails(config)}`,
  });
}
