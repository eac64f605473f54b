import { GAME_IDS, isGameId } from '@sorte-perto/domain/games';
import { importDraws } from '@sorte-perto/server/draws/importDraws';

import { openDevDatabase, usesRealData } from './devDatabase';
import { fail } from './fail';
import { makeTestDraw } from './operator/makeTestDraw';

async function publishDraw(game: string | undefined): Promise<void> {
  if (!isGameId(game)) fail(`Name a game: npm run dev:draw -- ${GAME_IDS.join('|')}`);
  if (usesRealData) fail('A test draw is made up. Unset RESULTS_URL and RETAILERS_SOURCE.');
  const db = await openDevDatabase();
  const draw = await makeTestDraw(db, game, new Date());
  const [refusal] = (await importDraws(db, [draw])).refused;
  if (refusal) fail(refusal);
  console.log(
    `Published ${game} ${draw.drawNumber}: ${[...draw.numbers, ...draw.extras].join(' ')}`,
  );
  await db.$client.end();
}

publishDraw(process.argv[2]).catch(fail);
