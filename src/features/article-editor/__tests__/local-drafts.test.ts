import { EMPTY_CONTENT, toFormValues } from '../article-content';
import { deleteAccountLocalDrafts, storeLocalDraft, useLocalDraftStore } from '../local-drafts';

test('deleting an account’s drafts keeps those of other accounts', async () => {
  const values = toFormValues(EMPTY_CONTENT);
  for (const ownerId of ['deleted', 'kept']) {
    storeLocalDraft({ ownerId, articleId: 'silk', values, baseline: null, isQueued: false });
  }

  await deleteAccountLocalDrafts('deleted');

  expect(useLocalDraftStore.getState().drafts.map((draft) => draft.ownerId)).toEqual(['kept']);
});
