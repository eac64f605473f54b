import { PUSH_PATHS, pushMessageSchema, subscriptionSchema } from '@sorte-perto/domain/push';
import { isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { PushHandler, PushService } from '@/services/alerts/PushService';
import type { NeedsPermission } from '@/services/Permission';
import { createQueue, oneAtATime } from '@/utils/inTurn';

import { listenForSignals } from './liveSignals';

export interface ServerPush extends PushService {
  /** Hands waiting messages to the handler. The background task calls it; signals do too. */
  collect: () => Promise<void>;
}

const signed = (id: string): Pick<AxiosRequestConfig, 'headers'> => ({
  headers: { Authorization: `Bearer ${id}` },
});

/** A hotel's Wi-Fi page answers 200 to anything; only 204 is the server's word. */
const confirmed = (id: string): AxiosRequestConfig => ({
  ...signed(id),
  validateStatus: (status) => status === 204,
});

export function createServerPush(api: AxiosInstance, notifier: NeedsPermission): ServerPush {
  // Messages are never read under one set of tags and shown under another.
  const inTurn = createQueue();
  let subscriptionId: string | undefined;
  let handler: PushHandler | undefined;
  let stopListening: (() => void) | undefined;

  /** What is missed here is collected at the next signal or background run. */
  const untilNextTime = (): void => {};

  function listen(): void {
    stopListening?.();
    stopListening =
      handler &&
      listenForSignals(
        api.getUri(),
        { subscriptionId },
        {
          changed: () => void handler?.({ kind: 'changed' }),
          published: () => void collect().catch(untilNextTime),
        },
      );
  }

  function adopt(id: string | undefined): void {
    if (id === subscriptionId) return;
    subscriptionId = id;
    listen();
  }

  const asSubscriber = (id: string, requests: () => Promise<unknown>): Promise<void> =>
    inTurn(async () => {
      try {
        await requests();
      } catch (error) {
        if (!isAxiosError(error) || error.response?.status !== 404 || !handler) throw error;
        await handler({ kind: 'forgotten', id });
      }
    });

  const collect = oneAtATime(async () => {
    const id = subscriptionId;
    if (!id) return;
    await asSubscriber(id, async () => {
      const reply = await api.get<unknown>(PUSH_PATHS.messages, signed(id));
      const messages = pushMessageSchema.array().parse(reply.data);
      const upTo = messages[messages.length - 1]?.id;
      if (!upTo || !handler) return;
      await handler({ kind: 'published', draws: messages.map(({ draw }) => draw) });
      await api.delete(PUSH_PATHS.messages, { ...signed(id), params: { upTo } });
    });
  });

  return {
    collect,

    async subscribe(tags) {
      const { granted } = await notifier.readPermission();
      if (!granted) throw new Error('Notifications are not allowed');
      const reply = await api.post<unknown>(PUSH_PATHS.subscriptions, { tags });
      const { id } = subscriptionSchema.parse(reply.data);
      adopt(id);
      return id;
    },

    updateTags(id, tags) {
      adopt(id);
      return asSubscriber(id, () => api.put(PUSH_PATHS.subscription, { tags }, confirmed(id)));
    },

    async unsubscribe(id) {
      if (id === subscriptionId) adopt(undefined);
      await api.delete(PUSH_PATHS.subscription, confirmed(id));
    },

    onNotification(newHandler) {
      handler = newHandler;
      listen();
      return () => {
        handler = undefined;
        listen();
      };
    },
  };
}
