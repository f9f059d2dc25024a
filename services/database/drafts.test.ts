import {z} from 'zod';
import {createTestDatabase} from '../../test/support/database';
import {deleteDraft, getDraft, saveDraft} from './drafts';

const schema = z.object({stars: z.number()});

it('returns the last draft saved under a key until it is deleted', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, 'new', {stars: 2});
  await saveDraft(database, 'new', {stars: 5});
  expect(await getDraft(database, 'new', schema)).toEqual({stars: 5});

  await deleteDraft(database, 'new');
  expect(await getDraft(database, 'new', schema)).toBeNull();
});

it('ignores a draft that does not match the schema', async () => {
  const database = await createTestDatabase();
  await saveDraft(database, 'new', {rating: 'good'});

  expect(await getDraft(database, 'new', schema)).toBeNull();
});
