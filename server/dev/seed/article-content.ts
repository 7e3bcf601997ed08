import type { ArticleBlock } from '../../src/modules/articles/body-schema.js';
import type { Article } from '../../src/modules/articles/schemas.js';

/** A photo is selected by its index among the editorial pictures, which wraps around. */
export type SeedBlock = ArticleBlock | { type: 'photo'; pictureIndex: number; caption: string };

export interface SeedArticle extends Pick<Article, 'title' | 'category' | 'published'> {
  ageDays: number;
  coverPictureIndex: number;
  body: SeedBlock[];
}

function buildParagraph(text: string): ArticleBlock {
  return { type: 'paragraph', spans: [{ text }] };
}

function buildHeading(text: string): ArticleBlock {
  return { type: 'heading', spans: [{ text }] };
}

function buildQuote(text: string, attribution: string): ArticleBlock {
  return { type: 'quote', spans: [{ text }], attribution };
}

/** Each item is a bold lead-in and the rest of its sentence. */
function buildList(ordered: boolean, items: [string, string][]): ArticleBlock {
  return {
    type: 'list',
    ordered,
    items: items.map(([leadIn, text]) => [{ text: leadIn, bold: true }, { text: ` ${text}` }]),
  };
}

export const SEED_ARTICLES: SeedArticle[] = [
  {
    title: 'The weight of silk, in twelve frames',
    category: 'editorial',
    published: true,
    ageDays: 2,
    coverPictureIndex: 11,
    body: [
      buildParagraph(
        'A Banarasi brocade can take three weavers six months and weigh as much as a small child. We gave ourselves one morning, one window and twelve frames to show it moving.',
      ),
      {
        type: 'paragraph',
        spans: [
          { text: 'The pieces came from ' },
          { text: 'Kora Handloom', bold: true },
          { text: ', folded in muslin. The weavers call the technique ' },
          { text: 'kadhua', italic: true },
          {
            text: ' (कढ़ुआ): each motif is woven on its own, so the back of the cloth is as clean as the front.',
          },
        ],
      },
      buildQuote(
        'You don’t pose in a garment like this. You wait for it to settle, and then you breathe out.',
        'Meher Sethi',
      ),
      buildHeading('Working with one window'),
      buildParagraph(
        'Zari throws a flash straight back at the lens, so the lights stayed in the van. By half past seven the sun had cleared the courtyard wall, and we had forty minutes before it turned hard.',
      ),
      {
        type: 'photo',
        pictureIndex: 1,
        caption: 'Frame nine, a few minutes before the light changed.',
      },
      {
        type: 'paragraph',
        spans: [
          { text: 'The full story runs in the spring issue of ' },
          { text: 'Monsoon Magazine', link: 'https://example.com/monsoon' },
          { text: '.' },
        ],
      },
    ],
  },
  {
    title: 'Five new faces join us this season',
    category: 'news',
    published: true,
    ageDays: 8,
    coverPictureIndex: 4,
    body: [
      buildParagraph(
        'Our scouts met more than six hundred people in nine cities this year. Five of them have now signed, and their first portfolios are on the New Faces board.',
      ),
      buildParagraph(
        'Each spends a season in development before taking a campaign: test shoots, runway classes and a plain-language session on contracts, which parents are welcome to attend.',
      ),
      buildQuote(
        'We look for someone who is the same person in front of the camera as they were in the corridor.',
        'Our head of scouting',
      ),
      {
        type: 'paragraph',
        spans: [
          { text: 'Casting directors can ask for fresh digitals from ' },
          { text: 'the New Faces desk', link: 'mailto:newfaces@example.com' },
          { text: '.' },
        ],
      },
    ],
  },
  {
    title: 'What to bring to your first test shoot',
    category: 'feature',
    published: true,
    ageDays: 17,
    coverPictureIndex: 7,
    body: [
      buildParagraph(
        'A test is the one shoot where nobody is selling anything. It exists to find out how you photograph, so the less you put between yourself and the lens, the better.',
      ),
      buildHeading('Pack the night before'),
      buildList(false, [
        ['A plain white tee and dark jeans,', 'fitted and without logos.'],
        ['Two pairs of shoes,', 'one flat and one that you can walk well in.'],
        ['Moisturiser and lip balm.', 'Arrive with clean hair and a bare face.'],
        ['Water and lunch.', 'Studios are rarely near either.'],
      ]),
      { type: 'photo', pictureIndex: 8, caption: 'Most tests need only a wall and good daylight.' },
      buildHeading('On the day'),
      buildList(true, [
        ['Be early.', 'Call time is when you are ready, not when you arrive.'],
        ['Check in', 'from the app, so that your booker knows you have reached.'],
        ['Speak up.', 'If anything differs from the brief, step out and call us.'],
      ]),
    ],
  },
  {
    title: 'Salt air: resort wear on the Konkan coast',
    category: 'editorial',
    published: true,
    ageDays: 26,
    coverPictureIndex: 0,
    body: [
      buildParagraph(
        'The road to the beach ends a kilometre short of it. We carried two rails of linen the rest of the way, and let the wind do the styling.',
      ),
      buildParagraph(
        'Nothing was steamed and nothing was pinned. Handwoven cotton creases the moment that you sit down, and the story is better for admitting it.',
      ),
      { type: 'photo', pictureIndex: 6, caption: 'The last look, shot as the tide came in.' },
      buildQuote(
        'By the second day I had stopped noticing the camera and started noticing the fishermen’s timetable.',
        'Tara Pillai',
      ),
    ],
  },
  {
    title: 'Usage, options and buyouts: a booker’s glossary',
    category: 'feature',
    published: true,
    ageDays: 41,
    coverPictureIndex: 3,
    body: [
      buildParagraph(
        'Booking a model for the first time means learning a few words that don’t mean quite what they seem to. These are the ones that we explain most often.',
      ),
      buildList(false, [
        ['An option', 'holds a date for you. If another client wants it, you get the first call.'],
        [
          'Usage',
          'is where the pictures will run, and for how long. It is priced apart from the day rate.',
        ],
        ['A buyout', 'is usage paid up front, for a fixed term and territory.'],
        ['Wrap', 'is when the model leaves the set, changing time included.'],
      ]),
      buildHeading('What makes a quote quick'),
      buildParagraph(
        'Tell us the dates, the city and the usage. With those three we can usually come back with availability and a figure on the same day.',
      ),
    ],
  },
  {
    title: 'Eleven of ours walk at fashion week',
    category: 'news',
    published: true,
    ageDays: 58,
    coverPictureIndex: 14,
    body: [
      buildParagraph(
        'Five days, twenty-three shows and one lost shoe. This was our busiest week on the runway so far, with three debuts among the eleven who walked.',
      ),
      {
        type: 'paragraph',
        spans: [
          { text: 'Ira Menon', bold: true },
          { text: ' opened the handloom showcase on the first evening, and ' },
          { text: 'Kabir Rao', bold: true },
          { text: ' closed menswear on the last.' },
        ],
      },
      buildParagraph(
        'Our thanks go to the dressers, who managed a forty-second change from a lehenga to a trouser suit, twice.',
      ),
    ],
  },
  {
    title: 'Shooting through the monsoon',
    category: 'feature',
    published: false,
    ageDays: 1,
    coverPictureIndex: 6,
    body: [
      buildParagraph(
        'From June to September, every call sheet in Mumbai has two locations on it. The second one has a roof.',
      ),
      buildHeading('Ask for a weather day'),
      buildParagraph(
        'A weather day holds the next date at half the rate, and costs nothing if you release it by noon.',
      ),
    ],
  },
];
