import { balls, draw, key, MORNING_AFTER, prizes } from '@sorte-perto/domain/test/samples';

import { launch, launchOnboarded, setDate, settle } from './launch';

setDate(MORNING_AFTER);

const ALERTS_ON = { notifyGames: ['euromillions', 'totoloto'] };
const publish = (app, ...draws) => app.push.emit({ kind: 'published', draws });
const SATURDAY = draw({ id: 'sat', game: 'totoloto', drawDate: '2024-05-04', extras: ['03'] });

test("an alert holds the game, its numbers and the player's own outcome, in their language", async () => {
  const app = await launchOnboarded({}, { ...ALERTS_ON, language: 'pt' });
  await app.keys.add(key('01 02 03 04 11 + 01 02'));
  await publish(app, draw({ prizes: prizes({ '2+0': 4.07 }) }));
  expect(app.notifier.shown).toMatchObject([
    {
      channel: 'euromillions',
      title: 'Euromilhões: resultado de sex., 3 mai.',
      body: '4 11 23 37 45 + 3 9\nA sua chave: Ganhou 4,07\u00a0€',
      path: '/draw/em-2024-118',
    },
  ]);
});

test('after days offline there is one alert a game, for its newest draw', async () => {
  const app = await launchOnboarded({}, ALERTS_ON);
  await publish(
    app,
    draw({ id: 'tue', drawNumber: '035/2024', drawDate: '2024-04-30' }),
    draw(),
    SATURDAY,
  );
  expect(app.notifier.shown.map(({ path }) => path)).toEqual(['/draw/em-2024-118', '/draw/sat']);
});

test('R11: a first sync alerts nothing, and a message repeated after a restart alerts once', async () => {
  const server = { draws: [draw(), SATURDAY] };
  const app = await launchOnboarded({ server }, ALERTS_ON);
  await settle();
  expect(app.notifier.shown).toEqual([]);
  await publish(app, draw());
  await publish(await launchOnboarded({ server, disk: app.disk, notifier: app.notifier }), draw());
  expect(app.notifier.shown).toHaveLength(1);
});

test('a game switched off alerts no more, even before the server hears of it', async () => {
  const app = await launchOnboarded({}, ALERTS_ON);
  app.push.offline = true;
  void app.subscription.setGame('euromillions', false);
  await publish(app, draw(), SATURDAY);
  expect(app.notifier.shown).toMatchObject([{ channel: 'totoloto' }]);
});

test.each([
  ['01 02 03 04 45 + 01 02', ['4 11 23 37 46 + 3 9\nYour key: No prize']],
  ['01 02 03 04 46 + 01 02', ['4 11 23 37 46 + 3 9\nYour key: Won, amount pending']],
  ['04 11 23 37 45 + 03 09', ['4 11 23 37 46 + 3 9\nYour key: Won, amount pending']],
  ['01 02 03 05 06 + 01 02', []],
])(
  'R4: when 45 is corrected to 46, the key %s alerts again only if its fate changed',
  async (marked, bodies) => {
    const server = { draws: [draw()] };
    const app = await launchOnboarded({ server }, ALERTS_ON);
    await app.keys.add(key(marked));
    const updatedAt = '2024-05-04T08:00:00.000Z';
    server.draws = [
      draw({ ...balls('04 11 23 37 46 + 03 09'), correctedAt: updatedAt, updatedAt }),
    ];
    await app.catchUp();
    server.draws = [{ ...server.draws[0], jackpot: 1, updatedAt: '2024-05-04T08:30:00.000Z' }];
    await app.catchUp();
    expect(app.notifier.shown.map(({ body }) => body)).toEqual(bodies);
  },
);

test('draw-night reminders are off by default, and one is dropped once its alert has come', async () => {
  const app = await launchOnboarded({}, { notifyGames: ['totoloto'] });
  expect(app.notifier.scheduled).toEqual([]);

  await app.preferences.set({ drawNightReminder: true });
  await settle();
  expect(app.notifier.scheduled.slice(0, 2)).toMatchObject([
    { at: new Date('2024-05-04T21:00Z'), title: 'Draw night: Totoloto', path: '/results' },
    { at: new Date('2024-05-08T21:00Z') },
  ]);

  await publish(app, SATURDAY);
  expect(app.notifier.scheduled[0].at).toEqual(new Date('2024-05-08T21:00Z'));
});

test('an uncollected win gets a reminder a week before it lapses, until it is ticked', async () => {
  const app = await launchOnboarded({ server: { draws: [draw()] } });
  await app.keys.add(key('01 02 03 04 11 + 01 02'));
  await settle();
  expect(app.notifier.scheduled).toMatchObject([
    {
      at: new Date('2024-07-25T09:00Z'),
      body: expect.stringContaining('1 August 2024'),
      path: '/keys',
    },
  ]);
  const disk = new Map(app.disk).set('player/keys', '{');
  await launchOnboarded({ disk, notifier: app.notifier }).then(settle);
  expect(app.notifier.scheduled).toHaveLength(1);

  await app.keys.setCollected('key', '036/2024', true);
  await settle();
  expect(app.notifier.scheduled).toEqual([]);
});

test('a refusal counts as denied across restarts, until the system settings allow it', async () => {
  const { notifier, disk, alerts } = await launch();
  notifier.permission = notifier.answer = { granted: false, canAskAgain: true };
  await alerts.permission.refresh();
  expect(alerts.permission.store.getState()).toBe('undecided');
  expect(await alerts.permission.request()).toBe(false);

  const app = await launch({ disk, notifier });
  expect(app.alerts.permission.store.getState()).toBe('denied');
  notifier.permission = { granted: true, canAskAgain: true };
  app.comeToFront();
  await settle();
  expect(app.alerts.permission.store.getState()).toBe('granted');
});
