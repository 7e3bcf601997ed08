import type { Response } from 'express';
import type { Config } from '../../config.js';
import { sendPage } from '../../http/page.js';
import { formatCount, joinNames } from '../../text/format.js';
import { html, type Html } from '../../text/html.js';
import type { ModelSummary } from '../models/schemas.js';
import { formatDivisionAndCity, listMeasurements } from '../models/stats.js';
import {
  renderCompCardButton,
  renderContactDetails,
  renderCover,
  renderHead,
  renderOpenInAppButton,
  renderStats,
} from './fragments.js';

const MAX_NAMES_IN_DESCRIPTION = 4;

/** "Meher Sethi, Tara Pillai and 3 more" */
function describeModels(models: ModelSummary[]): string {
  const names = models.slice(0, MAX_NAMES_IN_DESCRIPTION).map((model) => model.displayName);
  const remainingCount = models.length - names.length;
  return joinNames(remainingCount > 0 ? [...names, `${remainingCount} more`] : names);
}

function renderCard(model: ModelSummary, index: number): Html {
  const profilePath = `/share/models/${model.id}`;
  const loading = index === 0 ? 'eager' : 'lazy';
  return html`<article>
    <a href="${profilePath}"
      >${renderCover(model, { sizes: '(min-width: 640px) 340px, 90vw', loading })}</a
    >
    <p class="overline">${formatDivisionAndCity(model)}</p>
    <h2><a href="${profilePath}">${model.displayName}</a></h2>
    ${renderStats(listMeasurements(model))}
    <div class="links">
      <a class="button secondary" href="${profilePath}">Portfolio</a>
      ${renderCompCardButton(model, 'Comp card')}
    </div>
  </article>`;
}

export function sendShortlistPage(
  response: Response,
  config: Config,
  models: ModelSummary[],
): void {
  const modelCount = formatCount(models.length, 'model');
  const title = `A shortlist of ${modelCount}`;
  const description = describeModels(models);
  const query = `?ids=${models.map((model) => model.id).join(',')}`;
  sendPage(response, {
    title,
    head: renderHead(config, { title, description, path: '/share/shortlist', query }),
    body: html`<div class="intro">
        <div>
          <p class="overline">${modelCount}</p>
          <h1>A shortlist for you</h1>
          <p>${description}</p>
        </div>
        ${renderOpenInAppButton(`shared-shortlist${query}`)}
      </div>
      <div class="cards">${models.map(renderCard)}</div>
      ${renderContactDetails(config)}`,
  });
}
