import type { Notifier, Reminder, SystemAlert } from '@/services/alerts/Notifier';
import type { PermissionReading } from '@/services/Permission';

import { showSystemCard } from './systemCard';

/** Set it to `denied` in the browser's storage to see the app as after a refusal. */
const PERMISSION_KEY = 'dev/notifications';
const REMINDERS_KEY = 'dev/reminders';
const CHECK_REMINDERS_MS = 10_000;

const tapListeners = new Set<(path: string) => void>();
const cards = new Map<string, HTMLElement>();
let scheduled: Reminder[] = [];

async function show({ id, title, body, path }: SystemAlert): Promise<void> {
  const onOpen = (): void => tapListeners.forEach((listener) => listener(path));
  cards.get(id)?.remove();
  cards.set(id, showSystemCard('notification', { title, text: body, onOpen }));
}

async function schedule(reminders: Reminder[]): Promise<void> {
  scheduled = reminders.filter(({ at }) => at > new Date());
  localStorage.setItem(REMINDERS_KEY, JSON.stringify(scheduled));
}

async function readPermission(): Promise<PermissionReading> {
  const answer = localStorage.getItem(PERMISSION_KEY);
  return { granted: answer === 'granted', canAskAgain: answer === null };
}

setInterval(() => {
  const due = scheduled.filter(({ at }) => at <= new Date());
  scheduled = scheduled.filter((reminder) => !due.includes(reminder));
  due.forEach(show);
}, CHECK_REMINDERS_MS);

export const shownNotifier: Notifier = {
  show,
  schedule,
  readPermission,
  requestPermission() {
    localStorage.setItem(PERMISSION_KEY, localStorage.getItem(PERMISSION_KEY) ?? 'granted');
    return readPermission();
  },
  nameChannels: async () => {},
  dismissAll: async () => cards.forEach((card) => card.remove()),
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
