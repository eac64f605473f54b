import type { PushHandler, PushService } from '@/services/alerts/PushService';
import type { Services } from '@/services/Services';
import type { SyncClient } from '@/services/sync/SyncClient';
import { uniqueId } from '@/utils/uniqueId';
import type { Draw } from '@sorte-perto/domain/draw';
import { z } from 'zod';

const KEY = 'dev/subscription';
const subscriptionSchema = z.object({ id: z.string(), tags: z.array(z.string()) }).nullable();

type Needs = Pick<Services, 'storage' | 'notifier' | 'syncClient'>;

/** Push with no server behind it: it notifies when the returned sync client brings a new draw. */
export function createLocalPush(needs: Needs): { push: PushService; syncClient: SyncClient } {
  const { storage, notifier, syncClient } = needs;
  let handler: PushHandler | undefined;
  const save = (id: string, tags: string[]): Promise<void> =>
    storage.setItem(KEY, JSON.stringify({ id, tags }));

  async function notify(changed: Draw[]): Promise<void> {
    const subscription = subscriptionSchema.parse(
      JSON.parse((await storage.getItem(KEY)) ?? 'null'),
    );
    const draws = changed.filter(({ game }) => subscription?.tags.includes(game));
    if (draws.length > 0) await handler?.({ kind: 'published', draws });
  }

  return {
    push: {
      async subscribe(tags) {
        if (!(await notifier.readPermission()).granted)
          throw new Error('Notifications are not allowed');
        const id = uniqueId();
        await save(id, tags);
        return id;
      },
      updateTags: save,
      unsubscribe: () => storage.multiRemove([KEY]),
      onNotification(newHandler) {
        handler = newHandler;
        return () => (handler = undefined);
      },
    },
    syncClient: {
      ...syncClient,
      async draws(request) {
        const page = await syncClient.draws(request);
        // A first download is history, not news.
        if ('since' in request && request.since) await notify(page.body);
        return page;
      },
    },
  };
}
