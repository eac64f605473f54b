import { outcomesInDraw } from '@sorte-perto/domain/checkKeys';
import { draw, MORNING_AFTER, prizes } from '@sorte-perto/domain/test/samples';

import { launch, setDate } from './launch';
import { shop } from './samples';
import version1 from './stored/version-1.json';

setDate(MORNING_AFTER);

// A sample is what a released app wrote. Never edit one: add the next version beside it.
test.each([[1, version1]])('a phone that stored version %i opens whole', async (_, sample) => {
  const app = await launch({ disk: new Map(Object.entries(sample)), server: { offline: true } });
  const storedDraw = draw({ prizes: prizes({ '2+0': 4.07 }) });

  expect(app.preferences.get()).toMatchObject({
    language: 'pt',
    theme: 'dark',
    textSize: 'large',
    notifyGames: ['euromillions'],
    drawNightReminder: true,
    onboardingDone: true,
    pushSubscriptionId: 'id-1',
  });
  expect(app.location.permission.store.getState()).toBe('denied');
  expect(app.favourites.get()).toMatchObject([{ retailerId: 'a', note: 'Fecha à uma 🍀' }]);
  expect(app.keys.get()).toMatchObject([
    { name: 'Família', collected: ['036/2024'], play: { numbers: ['05', '06', '07', '08', '09'] } },
  ]);
  expect(outcomesInDraw(app.keys.get(), storedDraw)).toMatchObject([
    { total: { net: 4.07 }, play: { groupSize: 7 } },
  ]);

  expect(app.state()).toMatchObject({ draws: [storedDraw], lastDrawSync: storedDraw.updatedAt });
  expect(app.state().catalog.municipality('1106').retailerCount).toBe(2);
  expect(app.retailers()).toEqual([
    shop('a'),
    shop('b', { name: 'Quiosque', phone: null, precision: 'area', games: ['placard'] }),
  ]);

  await app.catchUp();
  await app.push.emit({ kind: 'published', draws: [storedDraw] });
  expect(app.notifier.shown).toEqual([]);
  expect(app.push.calls).toContainEqual(['unsubscribe', 'id-0']);
});
