import { randomBytes } from 'node:crypto';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { insertMedia, insertModel } from '../../../test/factories/models.js';
import {
  getCenterColor,
  insertStoredPhoto,
  processSolidPhoto,
} from '../../../test/factories/stored-photos.js';
import { useTestServer } from '../../../test/support/test-server.js';
import { processImage } from '../../storage/image-processing.js';
import { PAGE_WIDTH } from './layout.js';
import { COMP_CARD_RATE_LIMIT } from './routes.js';

const server = useTestServer({
  environment: { AGENCY_EMAIL: 'desk@example.com', AGENCY_PHONE: '+91 22 5555 0100' },
});

const redPhoto = await processSolidPhoto('red');
const bluePhoto = await processSolidPhoto('blue');
const landscapePhoto = await processSolidPhoto('green', { width: 120, height: 80 });

afterEach(() => vi.restoreAllMocks());

function requestCard(modelId, agent = server.visitor) {
  return agent.get(`/models/${modelId}/comp-card.pdf`).responseType('blob');
}

async function downloadCard(modelId) {
  const { body } = await requestCard(modelId).expect(200).expect('Content-Type', 'application/pdf');
  return body.toString('latin1');
}

function extractJpegs(pdf) {
  const streams = pdf.matchAll(/stream\n(\xff\xd8.*?\xff\xd9)\nendstream/gs);
  return [...streams].map(([, jpeg]) => Buffer.from(jpeg, 'latin1'));
}

/** The PDF stores glyph ids, so text is recorded as it is drawn. */
async function recordDrawnText(modelId) {
  const drawText = PDFDocument.prototype.text;
  const runs = [];
  vi.spyOn(PDFDocument.prototype, 'text').mockImplementation(function (text, x, y, options) {
    runs.push({ text, right: x + this.widthOfString(text, options) });
    return drawText.call(this, text, x, y, options);
  });
  await downloadCard(modelId);
  return runs;
}

async function listDrawnText(modelId) {
  return (await recordDrawnText(modelId)).map((run) => run.text);
}

describe('GET /models/{id}/comp-card.pdf', () => {
  test('has two pages of 5.5 × 8.5 in', async () => {
    const model = await insertModel(server);

    const pdf = await downloadCard(model.id);

    expect(pdf.match(/\/MediaBox \[.*\]/g)).toEqual(Array(2).fill('/MediaBox [0 0 396 612]'));
  });

  test.each([
    [0, 0],
    [1, 1],
    [2, 2],
    [3, 3],
    [4, 4],
    [5, 5],
    [7, 5],
  ])('from %i photos, prints %i', async (photoCount, expectedCount) => {
    const model = await insertModel(server);
    for (let order = 0; order < photoCount; order += 1) {
      await insertStoredPhoto(server, model.id, redPhoto, { order });
    }

    expect(extractJpegs(await downloadCard(model.id))).toHaveLength(expectedCount);
  });

  test('puts the chosen cover on the front', async () => {
    const coverMediaId = crypto.randomUUID();
    const model = await insertModel(server, { coverMediaId });
    await insertStoredPhoto(server, model.id, redPhoto, { order: 0 });
    await insertStoredPhoto(server, model.id, bluePhoto, { id: coverMediaId, order: 1 });

    const [front] = extractJpegs(await downloadCard(model.id));

    expect(await getCenterColor(front)).toBe('blue');
  });

  test('omits a landscape photo from the back', async () => {
    const model = await insertModel(server);
    for (const [order, image] of [redPhoto, landscapePhoto, bluePhoto].entries()) {
      await insertStoredPhoto(server, model.id, image, { order });
    }

    const jpegs = extractJpegs(await downloadCard(model.id));

    expect(await Promise.all(jpegs.map(getCenterColor))).toEqual(['red', 'blue']);
  });

  test('prints a landscape cover whole, between dark margins', async () => {
    const model = await insertModel(server);
    await insertStoredPhoto(server, model.id, landscapePhoto);

    const [jpeg] = extractJpegs(await downloadCard(model.id));

    const [, topLeftGreen] = await sharp(jpeg).raw().toBuffer();
    expect(await getCenterColor(jpeg)).toBe('green');
    expect(topLeftGreen).toBeLessThan(40);
  });

  test('omits videos and unapproved photos', async () => {
    const model = await insertModel(server);
    await insertMedia(server, model.id, { kind: 'video' });
    await insertStoredPhoto(server, model.id, redPhoto, { status: 'pending' });

    expect(extractJpegs(await downloadCard(model.id))).toEqual([]);
  });

  test('prints measurements in both units', async () => {
    const model = await insertModel(server, { heightCm: 182, waistCm: 62 });

    expect(await listDrawnText(model.id)).toEqual(
      expect.arrayContaining(['182 cm', '6 ft 0 in', '62 cm', '24 in']),
    );
  });

  test('prints the agency’s contact details', async () => {
    const model = await insertModel(server);

    expect(await listDrawnText(model.id)).toContain('desk@example.com  ·  +91 22 5555 0100');
  });

  test.each([
    ['Latin', 'Zoë D’Souza'],
    ['extended Latin', 'Kṛṣṇā Nguyễn'],
    ['Devanagari', 'अनन्या जोशी'],
    ['Bengali', 'ঋতুপর্ণা সেনগুপ্ত'],
    ['Gujarati', 'પ્રિયંકા પટેલ'],
    ['Gurmukhi', 'ਹਰਪ੍ਰੀਤ ਕੌਰ'],
    ['Kannada', 'ಶ್ರೀನಿಧಿ ಗೌಡ'],
    ['Malayalam', 'ശ്രീലക്ഷ്മി നായർ'],
    ['Odia', 'ପ୍ରିୟଙ୍କା ମହାପାତ୍ର'],
    ['Tamil', 'சௌந்தர்யா கிருஷ்ணன்'],
    ['Telugu', 'శ్రీలక్ష్మి రెడ్డి'],
  ])('prints every letter of a name in %s', async (_script, displayName) => {
    const model = await insertModel(server, { displayName });

    expect((await listDrawnText(model.id)).join('')).toContain(displayName);
  });

  test('omits a character that no font covers', async () => {
    const model = await insertModel(server, { displayName: 'Ira🌸' });

    expect(await listDrawnText(model.id)).toContain('Ira');
  });

  test.each([
    ['several words', 'Rajalakshmi Venkatanarasimharajuvaripeta Subramaniam-Chattopadhyay'],
    ['one word', 'W'.repeat(80)],
  ])('keeps a long name of %s on the page', async (_description, displayName) => {
    const model = await insertModel(server, { displayName });

    const runs = await recordDrawnText(model.id);

    expect(Math.max(...runs.map((run) => run.right))).toBeLessThan(PAGE_WIDTH);
  });

  test('stays under 1 MB with five photos of noise', async () => {
    const raw = { width: 1200, height: 1600, channels: 3 };
    const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
    const image = await processImage(await noise.jpeg().toBuffer(), 'file');
    const model = await insertModel(server);
    for (let order = 0; order < 5; order += 1) {
      await insertStoredPhoto(server, model.id, image, { order });
    }

    expect((await downloadCard(model.id)).length).toBeLessThan(1_000_000);
  });

  test('names the file after the model', async () => {
    const model = await insertModel(server, { displayName: 'Meher "M/S" Sethi' });

    const { headers } = await requestCard(model.id);

    expect(headers['content-disposition']).toContain('Meher-M-S-Sethi-comp-card.pdf');
  });

  test('has no card for an unpublished model, even for staff', async () => {
    const model = await insertModel(server, { published: false });

    const response = await requestCard(model.id, await server.signIn('staff'));

    expect(response.status).toBe(404);
  });

  test('refuses requests over the rate limit', async () => {
    const model = await insertModel(server);
    const requests = Array.from({ length: COMP_CARD_RATE_LIMIT.maxRequests }, () =>
      requestCard(crypto.randomUUID()),
    );
    await Promise.all(requests);

    expect((await requestCard(model.id)).status).toBe(429);
  });
});
