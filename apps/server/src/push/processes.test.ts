import { lisbonDay } from '@sorte-perto/domain/days';

import { madeUpDraw } from '../../../../dev/operator/madeUpDraws';
import { startOperatorSite } from '../../../../dev/operator/startOperatorSite';
import { afterThisTest, eventually, setUpDatabase } from '../../test/api/harness';
import { acknowledge, collect, openSocket, subscribe } from '../../test/api/subscriber';
import { CLI, startProcess } from '../../test/startProcess';
import { importDraws } from '../draws/importDraws';

const GAMES = ['euromillions', 'totoloto', 'joker'];
const [first, second, third] = GAMES.map((game) => madeUpDraw(game, lisbonDay(new Date()), 2));

const database = setUpDatabase();

/** Like the app, it collects on connecting and on a signal, and acknowledges what it has shown. */
async function startPhone(firstApi) {
  const phone = { id: await subscribe(firstApi, GAMES), alerts: [], idle: Promise.resolve() };

  async function showMessages(api) {
    const messages = await eventually(async () => [...(await collect(api, phone.id)).body]);
    for (const { id, draw } of messages) {
      phone.alerts.push(draw.game);
      await eventually(async () => expect((await acknowledge(api, phone.id, id)).status).toBe(204));
    }
  }

  phone.connectTo = async (api) => {
    const showInTurn = () => (phone.idle = phone.idle.then(() => showMessages(api)));
    (await openSocket(api, phone.id, { reconnection: false })).socket.on('published', showInTurn);
    await showInTurn();
  };
  await phone.connectTo(firstApi);
  return phone;
}

async function expectAlerts(phones, games) {
  for (const phone of phones) {
    await eventually(() => expect(phone.alerts).toEqual(games));
    await phone.idle;
  }
}

test('with two APIs and a worker each draw arrives once, across restarts and cut connections (R11)', async () => {
  const site = await startOperatorSite({ draws: [first] });
  afterThisTest(site.close);
  const started = [];
  async function run(command) {
    const running = await startProcess([CLI, command], {
      DATABASE_URL: database.url,
      RESULTS_URL: site.url,
      RETAILERS_SOURCE: '',
      PGAPPNAME: `sorte-perto-${command}`,
    });
    afterThisTest(running.stop);
    started.push(running);
    return running;
  }

  const [steady, restarting] = await Promise.all([run('serve'), run('serve')]);
  const phones = [await startPhone(steady), await startPhone(restarting)];
  const worker = await run('work');
  await expectAlerts(phones, ['euromillions']);

  expect(await Promise.all([restarting.stop(), worker.stop()])).toEqual([0, 0]);
  site.draws = [first, second];
  await run('work');
  await expectAlerts([phones[0]], ['euromillions', 'totoloto']);
  await phones[1].connectTo(await run('serve'));
  await expectAlerts(phones, ['euromillions', 'totoloto']);

  const cut = await database.db.execute(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name like 'sorte-perto-%'`);
  expect(cut.rowCount).toBeGreaterThanOrEqual(3);
  await importDraws(database.db, [first, second, third]);
  await expectAlerts(phones, GAMES);

  const exitCodes = await Promise.all(started.map(({ stop }) => stop()));
  expect(exitCodes).toEqual([0, 0, 0, 0, 0]);
  for (const { id, alerts } of phones) {
    expect(alerts).toEqual(GAMES);
    expect(started.map(({ output }) => output()).join()).not.toContain(id);
  }
}, 120_000);
