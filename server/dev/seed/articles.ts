import { DateTime } from 'luxon';
import type { Dependencies } from '../../src/dependencies.js';
import type { ArticleBlock } from '../../src/modules/articles/body-schema.js';
import { addArticleImage } from '../../src/modules/articles/image-service.js';
import { createArticle, updateArticle } from '../../src/modules/articles/write-service.js';
import { SEED_ARTICLES, type SeedArticle, type SeedBlock } from './article-content.js';
import { readSeedPicture } from './pictures.js';

async function seedArticle(dependencies: Dependencies, article: SeedArticle): Promise<void> {
  const { title, category, published } = article;
  const articleId = await createArticle(dependencies, { title, category });

  async function addPicture(pictureIndex: number): Promise<string> {
    const picture = await readSeedPicture('editorial', pictureIndex);
    return (await addArticleImage(dependencies, articleId, picture)).id;
  }

  async function toBlock(block: SeedBlock): Promise<ArticleBlock> {
    if (block.type !== 'photo') return block;
    return { type: 'image', imageId: await addPicture(block.pictureIndex), caption: block.caption };
  }

  await updateArticle(dependencies, articleId, {
    published,
    coverImageId: await addPicture(article.coverPictureIndex),
    body: await Promise.all(article.body.map(toBlock)),
  });
}

export async function seedArticles(dependencies: Dependencies): Promise<void> {
  const now = DateTime.fromJSDate(dependencies.clock.now());
  await Promise.all(
    SEED_ARTICLES.map((article) => {
      const clock = { now: (): Date => now.minus({ days: article.ageDays }).toJSDate() };
      return seedArticle({ ...dependencies, clock }, article);
    }),
  );
}
