import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../testing/use-test-server';

const { context } = await useTestServer();
const ADD = 'insert into marks values ($1)';
const READ = 'select mark from marks order by mark';

await context.db.run('create table marks (mark text primary key)');
beforeEach(() => context.db.run('delete from marks').then(() => undefined));

it('shows a write to the statements after it, and commits it', async () => {
  const seen = await context.transact(async ({ tx }) => {
    await tx.write(ADD, ['a']);
    return tx.run(READ);
  });
  expect(seen).toEqual([{ mark: 'a' }]);
  expect(await context.db.run(READ)).toEqual(seen);
});

it.each(['the commit', 'a read'])(
  'undoes everything and names the cause when a write fails before %s',
  async (next) => {
    let committed = false;
    const failing = context.transact(async ({ tx, afterCommit }) => {
      afterCommit(() => (committed = true));
      for (const mark of ['a', 'a', 'b']) await tx.write(ADD, [mark]);
      if (next === 'a read') await tx.run(READ);
    });
    await expect(failing).rejects.toMatchObject({ code: '23505' });
    expect([committed, await context.db.run(READ)]).toEqual([false, []]);
  },
);

it('names a failed read as the cause, and not the write that went out behind it', async () => {
  const failing = context.transact(({ tx }) => Promise.all([tx.run('select 1 / 0'), tx.write(ADD, ['a'])]));
  await expect(failing).rejects.toMatchObject({ code: '22012' });
  await context.transact(({ tx }) => tx.write(ADD, ['b']));
  expect(await context.db.run(READ)).toEqual([{ mark: 'b' }]);
});
