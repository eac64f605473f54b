import type { Draw } from '@sorte-perto/domain/draw';

type PushNotification =
  /** New draws of subscribed games. They come again unless the handler resolves. */
  | { kind: 'published'; draws: Draw[] }
  /** Draws may have changed on the server. */
  | { kind: 'changed' }
  /** The server no longer knows this subscription. */
  | { kind: 'forgotten'; id: string };

export type PushHandler = (notification: PushNotification) => Promise<void>;

export interface PushService {
  /** Rejects without notification permission. */
  subscribe: (tags: string[]) => Promise<string>;
  /** Also tells a freshly started service which subscription is this phone's. */
  updateTags: (id: string, tags: string[]) => Promise<void>;
  unsubscribe: (id: string) => Promise<void>;
  /** Returns its own undo. */
  onNotification: (handler: PushHandler) => () => void;
}
