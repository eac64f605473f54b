import { lisbonDay } from '@sorte-perto/domain/days';
import { GAMES } from '@sorte-perto/domain/games';
import { draw } from '@sorte-perto/domain/test/samples';
import { importDraws } from '@sorte-perto/server/draws/importDraws';
import { pushSubscriptions } from '@sorte-perto/server/push/tables';
import {
  afterThisTest,
  eventually,
  setUpDatabase,
  startTestApi,
} from '@sorte-perto/server/test/api/harness';

import { deletePlayerData } from '@/store/deletePlayerData';

import { createApiClient } from '../adapters/apiClient';
import { createHttpSyncClient } from '../adapters/httpSyncClient';
import { createServerPush } from '../adapters/serverPush';

import { recordingNotifier } from './doubles';
import { fixedArrays, startFakeServer } from './fakeServer';
import { launchOnboarded } from './launch';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: () => ({ remove() {} }) },
}));

const database = setUpDatabase();

async function connectPhone() {
  const api = createApiClient((await startTestApi(database)).url);
  const notifier = recordingNotifier();
  const services = {
    notifier,
    push: createServerPush(api, notifier),
    syncClient: createHttpSyncClient(api),
  };
  const app = await launchOnboarded(services, { notifyGames: ['euromillions'] });
  afterThisTest(() => deletePlayerData(app).then(app.catchUp));
  return app;
}

async function publishToday(prizes) {
  const drawDate = lisbonDay(new Date());
  const today = draw({
    drawDate,
    drawNumber: `001/${drawDate.slice(0, 4)}`,
    publishedAt: new Date().toISOString(),
    prizes,
  });
  expect((await importDraws(database.db, [today])).refused).toEqual([]);
}

test('R3: a draw with no tiers, then 13, then none alerts once, and the 13 arrive and stay', async () => {
  const app = await connectPhone();
  await publishToday([]);
  await eventually(() => expect(app.notifier.shown).toHaveLength(1));
  await eventually(() => expect(app.state().draws).toMatchObject([{ prizes: [] }]));

  await publishToday(
    GAMES.euromillions.tiers.map(({ id }) => ({ tier: id, winners: 1, amount: 32e6 })),
  );
  await eventually(() => expect(app.state().draws[0].prizes).toHaveLength(13));

  await publishToday([]);
  await app.catchUp().then(app.push.collect);
  expect(app.state().draws[0].prizes).toHaveLength(13);
  expect(app.notifier.shown).toHaveLength(1);
});

test('a subscription that the server no longer knows is made again', async () => {
  const app = await connectPhone();
  const forgotten = app.preferences.get().pushSubscriptionId;
  await database.db.delete(pushSubscriptions);
  await app.push.collect().then(app.catchUp);
  expect([null, forgotten]).not.toContain(app.preferences.get().pushSubscriptionId);

  await publishToday([]);
  await eventually(() => expect(app.notifier.shown).toHaveLength(1));
});

test('subscribing is refused without permission, and a hotel page confirms nothing', async () => {
  const hotel = Object.assign(await startFakeServer(fixedArrays({})), { fault: 'hotelWifi' });
  afterThisTest(hotel.close);
  const notifier = recordingNotifier();
  const push = createServerPush(createApiClient(hotel.url), notifier);
  await expect(push.subscribe(['joker'])).rejects.toThrow();
  await expect(push.updateTags('id', [])).rejects.toThrow('200');
  await expect(push.unsubscribe('id')).rejects.toThrow('200');
  notifier.permission = { granted: false };
  await expect(push.subscribe(['joker'])).rejects.toThrow('not allowed');
});
