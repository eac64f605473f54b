import { GAME_IDS } from '@sorte-perto/domain/games';
import { draw, key, MORNING_AFTER } from '@sorte-perto/domain/test/samples';
import fc from 'fast-check';

import { deletePlayerData } from '@/store/deletePlayerData';

import { launch, launchOnboarded, setDate, settle } from './launch';
import { shop } from './samples';

setDate(MORNING_AFTER);

test('tags end equal to the chosen games, however quickly or offline they were switched', async () => {
  const flip = fc.record({
    game: fc.constantFrom(...GAME_IDS),
    on: fc.boolean(),
    offline: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(flip, { minLength: 1 }), fc.scheduler(), async (flips, scheduler) => {
      const app = await launchOnboarded();
      const { push } = app;
      for (const name of ['subscribe', 'updateTags'])
        push[name] = scheduler.scheduleFunction(push[name]);
      const switching = flips.map(async ({ game, on, offline }) => {
        await scheduler.schedule(Promise.resolve());
        push.offline = offline;
        await app.subscription.setGame(game, on);
      });
      await scheduler.waitFor(Promise.all(switching));
      push.offline = false;
      await scheduler.waitFor(app.catchUp());

      const { notifyGames, unreportedOptOuts } = app.preferences.get();
      expect([...push.subscriptions.values()].flat()).toEqual(notifyGames);
      expect(unreportedOptOuts).toEqual([]);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test('off and on again while offline reaches the server as both, so no old draw alerts', async () => {
  const app = await launchOnboarded({}, { notifyGames: ['totoloto', 'joker'] });
  Object.assign(app.push, { offline: true, calls: [] });
  await app.subscription.setGame('joker', false);
  await app.subscription.setGame('joker', true);
  app.push.offline = false;
  await app.catchUp();
  expect(app.push.calls).toEqual([
    ['updateTags', ['totoloto']],
    ['updateTags', ['totoloto', 'joker']],
  ]);
});

test('"Delete my data" leaves nothing of the player, and unsubscribes once back online', async () => {
  const server = { draws: [draw()], retailers: [shop('a')] };
  const app = await launchOnboarded(
    { server },
    { notifyGames: ['euromillions'], drawNightReminder: true },
  );
  const { push, notifier, disk } = app;
  await app.favourites.keep(shop('a'), 'note');
  await app.keys.add(key('01 02 03 04 11 + 01 02'));
  await push.emit({ kind: 'published', draws: [draw()] });

  push.offline = true;
  await deletePlayerData(app);
  await settle();
  expect([app.favourites.get(), app.keys.get(), notifier.scheduled, notifier.shown]).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect(push.subscriptions.size).toBe(1);

  push.offline = false;
  await (await launch({ disk, push })).catchUp();
  expect(push.subscriptions.size).toBe(0);
  expect([...disk.keys()].filter((name) => !name.startsWith('synced/'))).toEqual([]);
});
