import { draw, MORNING_AFTER } from '@sorte-perto/domain/test/samples';
import { memorySyncClient, recordingNotifier } from '@sorte-perto/mobile/test/doubles';
import { harshStorage } from '@sorte-perto/mobile/test/harshStorage';
import { launchOnboarded, setDate } from '@sorte-perto/mobile/test/launch';

import { createLocalPush } from './localPush';

setDate(MORNING_AFTER);

test('a sync alerts for new draws of subscribed games, and not for history', async () => {
  const server = { draws: [draw()] };
  const basics = {
    storage: harshStorage(),
    notifier: recordingNotifier(),
    syncClient: memorySyncClient(server),
  };
  const notifyGames = ['euromillions', 'totoloto'];
  const app = await launchOnboarded({ ...basics, ...createLocalPush(basics) }, { notifyGames });
  const updatedAt = MORNING_AFTER.toISOString();
  server.draws = ['joker', 'totoloto'].map((game) => draw({ id: game, game, updatedAt }));
  await app.catchUp();
  expect(app.notifier.shown).toMatchObject([{ channel: 'totoloto' }]);
});
