/** Records the calls, keeps what a server would, and can emit a notification. */
export function recordingPush() {
  let handler;
  let made = 0;
  const record = (...call) => {
    if (push.offline) throw new Error('Network Error');
    push.calls.push(call);
  };
  const push = {
    offline: false,
    calls: [],
    subscriptions: new Map(),
    emit: (notification) => handler(notification),
    async subscribe(tags) {
      record('subscribe', tags);
      push.subscriptions.set(`id-${++made}`, tags);
      return `id-${made}`;
    },
    async updateTags(id, tags) {
      record('updateTags', tags);
      if (push.subscriptions.has(id)) push.subscriptions.set(id, tags);
      else await handler({ kind: 'forgotten', id });
    },
    async unsubscribe(id) {
      record('unsubscribe', id);
      push.subscriptions.delete(id);
    },
    onNotification(newHandler) {
      handler = newHandler;
      return () => (handler = undefined);
    },
  };
  return push;
}

export function recordingNotifier() {
  const notifier = {
    permission: { granted: true, canAskAgain: true },
    answer: { granted: true, canAskAgain: true },
    shown: [],
    scheduled: [],
    readPermission: async () => notifier.permission,
    requestPermission: async () => (notifier.permission = notifier.answer),
    nameChannels: async () => {},
    show: async (alert) => void notifier.shown.push(alert),
    schedule: async (reminders) => void (notifier.scheduled = reminders),
    dismissAll: async () => void (notifier.shown = []),
  };
  return notifier;
}

/** A sync client over `server.draws` and `server.retailers`, which a test changes at will. */
export function memorySyncClient(server) {
  const page = (records = [], { since }, bodyOf) => {
    if (server.offline) throw new Error('Network Error');
    const changed = records
      .filter(({ updatedAt }) => updatedAt > (since ?? ''))
      .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
    return {
      body: bodyOf(changed),
      datasetId: 'one',
      serverTime: new Date(),
      total: changed.length,
      next: null,
    };
  };
  const { districts = [], municipalities = [] } = server;
  return {
    draws: async (request) => page(server.draws, request, (draws) => draws),
    retailers: async (request) =>
      page(server.retailers, request, (retailers) => ({ retailers, districts, municipalities })),
  };
}
