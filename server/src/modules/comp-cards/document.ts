import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { brandColors, logoMark } from '../../brand.js';
import type { Config } from '../../config.js';
import type { Model } from '../models/schemas.js';
import { formatDivisionAndCity, listStats, type Stat } from '../models/stats.js';
import { CONTENT_WIDTH, COVER_FRAME, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './layout.js';
import type { PrintPhoto } from './print-photo.js';
import { drawText, type TextStyle } from './typography.js';

// Cards are printed, so they are dark on white where the app is light on dark.
const TEXT_COLOR = brandColors.canvas;
const MUTED_COLOR = '#625D68';
const ACCENT_COLOR = '#A8620A';
const RULE_COLOR = '#DDD8D0';

const LABEL: TextStyle = { font: 'mono.ttf', size: 7, color: MUTED_COLOR, letterSpacing: 0.12 };
const OVERLINE: TextStyle = { ...LABEL, size: 7.5, color: ACCENT_COLOR };
const SERIF: TextStyle = { font: 'serif.ttf', size: 14, color: TEXT_COLOR };
const DETAIL: TextStyle = { font: 'sans.ttf', size: 9, color: MUTED_COLOR };

const LOGO_VIEW_BOX = { width: 64, height: 80 };
const FULL_WIDTH = { x: MARGIN, width: CONTENT_WIDTH };

export interface CompCardContent {
  model: Model;
  cover: PrintPhoto | undefined;
  backPhotos: PrintPhoto[];
  agency: Pick<Config, 'agencyEmail' | 'agencyPhone'>;
}

function drawLogo(document: PDFKit.PDFDocument, x: number, y: number, height: number): void {
  document
    .save()
    .translate(x, y)
    .scale(height / LOGO_VIEW_BOX.height);
  document.path(logoMark.archPath).lineWidth(4).lineJoin('round').stroke(brandColors.accent);
  document.path(logoMark.figurePath).fill(brandColors.accent).restore();
}

function drawRule(document: PDFKit.PDFDocument, y: number): void {
  document
    .moveTo(MARGIN, y)
    .lineTo(PAGE_WIDTH - MARGIN, y)
    .lineWidth(0.5)
    .stroke(RULE_COLOR);
}

function drawPhoto(document: PDFKit.PDFDocument, { jpeg, frame }: PrintPhoto): void {
  document.image(jpeg, frame.x, frame.y, { width: frame.width, height: frame.height });
}

function drawCoverPlaceholder(document: PDFKit.PDFDocument): void {
  const { x, y, width, height } = COVER_FRAME;
  const logoScale = 2;
  document.rect(x, y, width, height).fill(brandColors.canvas);
  drawLogo(
    document,
    (width - LOGO_VIEW_BOX.width * logoScale) / 2,
    (height - LOGO_VIEW_BOX.height * logoScale) / 2,
    LOGO_VIEW_BOX.height * logoScale,
  );
}

function drawFront(document: PDFKit.PDFDocument, { model, cover }: CompCardContent): void {
  if (cover) drawPhoto(document, cover);
  else drawCoverPlaceholder(document);

  const column = { x: MARGIN, width: CONTENT_WIDTH - 62 };
  const overline = formatDivisionAndCity(model).toUpperCase();
  drawText(document, overline, { ...column, baseline: 540 }, OVERLINE);
  drawText(document, model.displayName, { ...column, baseline: 578 }, { ...SERIF, size: 36 });

  drawLogo(document, PAGE_WIDTH - MARGIN - 33, 534, 30);
  drawText(document, 'Chhavi', { ...FULL_WIDTH, baseline: 579, align: 'right' }, SERIF);
}

/** The compact stats under the photos: four to a row. */
function drawStatGrid(document: PDFKit.PDFDocument, stats: Stat[]): void {
  const columnCount = 4;
  const columnWidth = CONTENT_WIDTH / columnCount;
  stats.forEach(({ label, value, imperialValue }, index) => {
    const column = { x: MARGIN + (index % columnCount) * columnWidth, width: columnWidth - 12 };
    const top = 474 + Math.floor(index / columnCount) * 48;
    drawText(document, label.toUpperCase(), { ...column, baseline: top }, LABEL);
    drawText(document, value, { ...column, baseline: top + 17 }, SERIF);
    if (imperialValue) drawText(document, imperialValue, { ...column, baseline: top + 29 }, DETAIL);
  });
}

/** Fills a back that has no photos: the name, then one stat to a row. */
function drawStatTable(document: PDFKit.PDFDocument, model: Model): void {
  const overline = formatDivisionAndCity(model).toUpperCase();
  drawText(document, overline, { ...FULL_WIDTH, baseline: 56 }, OVERLINE);
  drawText(document, model.displayName, { ...FULL_WIDTH, baseline: 94 }, { ...SERIF, size: 36 });
  listStats(model).forEach(({ label, value, imperialValue }, index) => {
    const top = 132 + index * 60;
    const row = { ...FULL_WIDTH, baseline: top + 37 };
    const valueBox = { ...row, x: MARGIN + 110, width: CONTENT_WIDTH - 110 };
    drawRule(document, top);
    drawText(document, label.toUpperCase(), row, { ...LABEL, size: 8.5 });
    drawText(document, value, valueBox, { ...SERIF, size: 22 });
    if (imperialValue) {
      drawText(document, imperialValue, { ...row, align: 'right' }, { ...DETAIL, size: 14 });
    }
  });
}

function drawContactDetails(document: PDFKit.PDFDocument, agency: CompCardContent['agency']): void {
  const baseline = 586;
  const contactDetails = [agency.agencyEmail, agency.agencyPhone].filter(Boolean).join('  ·  ');
  const contactBox = { x: MARGIN + 90, width: CONTENT_WIDTH - 90, baseline };
  drawRule(document, 558);
  drawLogo(document, MARGIN, baseline - 17, 20);
  drawText(document, 'Chhavi', { x: MARGIN + 22, width: 60, baseline }, { ...SERIF, size: 16 });
  drawText(
    document,
    contactDetails,
    { ...contactBox, align: 'right' },
    { ...DETAIL, color: TEXT_COLOR },
  );
}

function drawBack(document: PDFKit.PDFDocument, content: CompCardContent): void {
  const { model, backPhotos, agency } = content;
  for (const photo of backPhotos) drawPhoto(document, photo);
  if (backPhotos.length > 0) drawStatGrid(document, listStats(model));
  else drawStatTable(document, model);
  drawContactDetails(document, agency);
}

export function renderCompCard(content: CompCardContent): Promise<Buffer> {
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: 0,
    lang: 'en-IN',
    displayTitle: true,
    info: { Title: `${content.model.displayName} · Comp card`, Author: 'Chhavi' },
  });
  drawFront(document, content);
  drawBack(document.addPage(), content);
  document.end();
  return buffer(document);
}
