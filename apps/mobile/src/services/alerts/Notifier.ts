import type { GameId } from '@sorte-perto/domain/games';

import type { NeedsPermission } from '../Permission';

type ChannelId = GameId | 'reminders';

export interface SystemAlert {
  /** An alert replaces an earlier one with its id. */
  id: string;
  channel: ChannelId;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface Reminder extends SystemAlert {
  at: Date;
}

/** The phone's own notifications. */
export interface Notifier extends NeedsPermission {
  /** Android needs channels before it will ask for permission. */
  nameChannels: (channels: { id: ChannelId; name: string }[]) => Promise<void>;
  show: (alert: SystemAlert) => Promise<void>;
  /** Replaces every reminder that has not fired yet. One that is past its time is kept, never added. */
  schedule: (reminders: Reminder[]) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Also reports the tap that started the app. Returns its own undo. */
  onTap: (listener: (path: string) => void) => () => void;
}
