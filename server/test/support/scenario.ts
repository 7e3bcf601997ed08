import { randomUUID } from 'node:crypto';
import { articleImages, articles } from '../../src/modules/articles/table.js';
import { generateSecretToken, hashSecretToken } from '../../src/modules/auth/secret-tokens.js';
import { passwordResets } from '../../src/modules/auth/table.js';
import { invitations } from '../../src/modules/invitations/table.js';
import { storeImage } from '../../src/storage/image-processing.js';
import { buildParagraph } from '../factories/articles.js';
import { insertAssignment, insertAudition } from '../factories/auditions.js';
import { insertBooking } from '../factories/bookings.js';
import { insertCheckIn } from '../factories/check-ins.js';
import { insertClient } from '../factories/clients.js';
import { insertEnquiry } from '../factories/enquiries.js';
import { insertModel } from '../factories/models.js';
import { insertStoredPhoto, processSolidPhoto } from '../factories/stored-photos.js';
import { signInWithPassword } from '../factories/users.js';

/** `owner` is the talent whose records the requests address. */
export const ACTOR_NAMES = ['visitor', 'owner', 'otherTalent', 'staff', 'admin'];

const LINK_EXPIRY = new Date('2027-02-01T10:30+05:30');

const image = await processSolidPhoto('teal');

async function insertPortfolio(server, modelId) {
  return {
    approvedPhoto: await insertStoredPhoto(server, modelId, image),
    pendingPhoto: await insertStoredPhoto(server, modelId, image, { status: 'pending', order: 1 }),
    rejectedPhoto: await insertStoredPhoto(server, modelId, image, {
      status: 'rejected',
      order: 2,
    }),
  };
}

async function insertSchedule(server, modelId, otherModelId) {
  const client = await insertClient(server, { email: 'accounts@studioneel.test' });
  const parties = { modelId, clientId: client.id };
  const booking = await insertBooking(server, {
    ...parties,
    callTime: '2027-02-01T10:00+05:30',
    address: '14 Pali Hill, Mumbai',
    rate: 187_654.32,
  });
  const pastBooking = await insertBooking(server, {
    ...parties,
    callTime: '2027-01-20T06:30+05:30',
  });
  const audition = await insertAudition(server);
  const sharedAudition = await insertAudition(server);
  await insertAssignment(server, sharedAudition.id, otherModelId);
  return {
    client,
    booking,
    checkIn: await insertCheckIn(server, pastBooking, { lat: 26.912987 }),
    audition,
    assignment: await insertAssignment(server, audition.id, modelId),
    sharedAuditionAssignment: await insertAssignment(server, sharedAudition.id, modelId),
  };
}

/** Writes the rows directly, which is much faster than processing an upload for each scenario. */
async function insertArticleRows({ database, clock, mediaStorage }, published) {
  const now = clock.now();
  const [article] = await database
    .insert(articles)
    .values({
      title: 'The weight of silk',
      category: 'editorial',
      body: [buildParagraph('We began before sunrise.')],
      coverImageId: randomUUID(),
      published,
      publishedAt: published ? now : null,
      updatedAt: now,
    })
    .returning();
  await database
    .insert(articleImages)
    .values({ ...image, id: article.coverImageId, articleId: article.id, focalX: 0.5 });
  await storeImage(mediaStorage, `articles/${article.coverImageId}`, image);
  return article;
}

/** An account that is no actor's, with the secrets that sign-in, reset and invitation take. */
async function insertCredentials(server) {
  const { user, refreshToken } = await signInWithPassword(server, 'staff');
  const [resetToken, invitationToken] = [generateSecretToken(), generateSecretToken()];
  await server.database
    .insert(passwordResets)
    .values({ tokenHash: hashSecretToken(resetToken), userId: user.id, expiresAt: LINK_EXPIRY });
  const [invitation] = await server.database
    .insert(invitations)
    .values({
      email: `${randomUUID()}@example.com`,
      role: 'staff',
      tokenHash: hashSecretToken(invitationToken),
      expiresAt: LINK_EXPIRY,
    })
    .returning();
  return { user, refreshToken, resetToken, invitation, invitationToken };
}

async function signInActors(server, modelId, otherModelId) {
  const [owner, otherTalent, staff, admin] = await Promise.all([
    signInWithPassword(server, 'talent', { modelId }),
    signInWithPassword(server, 'talent', { modelId: otherModelId }),
    signInWithPassword(server, 'staff'),
    signInWithPassword(server, 'admin'),
    // The only admin could not delete their account.
    server.signIn('admin'),
  ]);
  return { visitor: server.visitor, owner, otherTalent, staff, admin };
}

/** Inserts one record of every kind and signs in each actor. Scenarios can share a database. */
export async function insertScenario(server) {
  const model = await insertModel(server);
  const otherModel = await insertModel(server, { displayName: 'Tara Pillai' });
  const [actors, portfolio, schedule, credentials, article, draftArticle, enquiry] =
    await Promise.all([
      signInActors(server, model.id, otherModel.id),
      insertPortfolio(server, model.id),
      insertSchedule(server, model.id, otherModel.id),
      insertCredentials(server),
      insertArticleRows(server, true),
      insertArticleRows(server, false),
      insertEnquiry(server, [model.id]),
    ]);
  return {
    actors,
    model,
    otherModel,
    article,
    draftArticle,
    enquiry,
    ...portfolio,
    ...schedule,
    ...credentials,
  };
}
