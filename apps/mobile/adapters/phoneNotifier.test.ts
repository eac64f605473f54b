import { GAME_IDS } from '@sorte-perto/domain/games';
import { Platform } from 'react-native';

import { phoneNotifier } from './phoneNotifier';
import { nativeModules, phone, tap } from './test/phone';
import { NEW_DRAW } from './test/records';
import { startRuntime } from './test/startRuntime';

const launch = () => startRuntime({ notifier: phoneNotifier });
const permissionAtLaunch = async () => (await launch()).alerts.permission.store.getState();
/** A runtime plans its reminders on a timer. */
const settle = () => new Promise((resolve) => setTimeout(resolve));

async function showAlert() {
  const { alerts, preferences } = await launch();
  await alerts.permission.request();
  await preferences.set({ notifyGames: ['totoloto'] });
  await alerts.announce([NEW_DRAW]);
  return alerts;
}

afterEach(settle);

describe('permission', () => {
  test('is undecided until asked, though Android 13 calls it denied', async () => {
    expect(await permissionAtLaunch()).toBe('undecided');
  });

  test('stays denied after a refusal, until allowed in the system settings', async () => {
    phone.answer = 'denied';
    await (await launch()).alerts.permission.request();
    expect(await permissionAtLaunch()).toBe('denied');

    phone.permissions.notifications = 'granted';
    expect(await permissionAtLaunch()).toBe('granted');
  });
});

test("Android alone gets channels: one a game, named in the player's language", async () => {
  const { preferences } = await launch();
  expect([...phone.channels.keys()]).toEqual(
    Platform.select({ android: [...GAME_IDS, 'reminders'], ios: [] }),
  );

  await preferences.set({ language: 'en' }).then(settle);
  expect(phone.channels.get('euromillions')).toBe(Platform.select({ android: 'EuroMillions' }));
});

describe('an alert', () => {
  test("shows at once on its game's channel, and goes with the player's data", async () => {
    const alerts = await showAlert();
    expect(phone.shown).toMatchObject([
      {
        content: { title: expect.stringContaining('Totoloto'), body: '15 20 42 43 46 + 11' },
        trigger: Platform.select({
          android: { type: 'channel', channelId: 'totoloto' },
          ios: null,
        }),
      },
    ]);

    await alerts.erase();
    expect(phone.shown).toEqual([]);
  });

  test('shows while the app is open', async () => {
    await showAlert();
    const handler = nativeModules.ExpoNotificationsHandlerModule;

    handler.emit('onHandleNotification', { id: 'a', notification: { request: phone.shown[0] } });
    await settle();

    expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
      'a',
      expect.objectContaining({ shouldShowBanner: true, shouldShowList: true }),
    );
  });

  test('reports a tap only while someone listens', async () => {
    await showAlert();
    const listener = jest.fn();
    const stop = phoneNotifier.onTap(listener);

    tap(phone.shown[0]);
    stop();
    tap(phone.shown[0]);

    expect(listener.mock.calls).toEqual([['/draw/totoloto-002']]);
  });

  test('reports the tap that started the app, once', async () => {
    await showAlert();
    tap(phone.shown[0]);
    const listener = jest.fn();

    phoneNotifier.onTap(listener)();
    phoneNotifier.onTap(listener)();

    expect(listener.mock.calls).toEqual([['/draw/totoloto-002']]);
  });
});

describe('reminders', () => {
  const scheduled = () => [...phone.scheduled.values()];

  test('follow the switch in Settings', async () => {
    const { alerts, preferences } = await launch();
    await alerts.permission.request();

    await preferences.set({ notifyGames: ['totoloto'], drawNightReminder: true }).then(settle);
    expect(scheduled()[0]).toMatchObject({
      content: { data: { path: '/results' } },
      trigger: { type: 'date', timestamp: expect.any(Number), channelId: 'reminders' },
    });

    await preferences.set({ drawNightReminder: false }).then(settle);
    expect(scheduled()).toEqual([]);
  });

  test('that the system is late with are neither dropped nor scheduled twice', async () => {
    const late = { id: 'late', title: '', body: '', channel: 'reminders', at: new Date('2001') };
    jest.useFakeTimers({ now: new Date('2000') });
    await phoneNotifier.schedule([late]);
    jest.useRealTimers();

    await phoneNotifier.schedule([late, { ...late, id: 'fired' }]);
    expect(scheduled()).toHaveLength(1);
  });

  test('are scheduled anew only where they changed', async () => {
    const reminder = (id, title) => ({
      id,
      title,
      body: '',
      channel: 'reminders',
      at: new Date('2999'),
    });
    await phoneNotifier.schedule([reminder('a', 'Kept'), reminder('b', 'Old'), reminder('c', '')]);
    const [kept] = scheduled();

    await phoneNotifier.schedule([reminder('a', 'Kept'), reminder('b', 'New')]);

    expect(scheduled().map(({ content }) => content.title)).toEqual(['Kept', 'New']);
    expect(scheduled()[0]).toBe(kept);
  });
});
