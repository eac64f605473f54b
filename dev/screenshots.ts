import { join } from 'node:path';

import { samplePlayer } from './browser/samplePlayer';
import { withMadeUpWorld } from './browser/withMadeUpWorld';
import { fail } from './fail';

const SETTLE_MS = 1500;

withMadeUpWorld(1, async ({ shops, draws, newPhone }) => {
  const page = await newPhone({ ...samplePlayer(shops, draws), preferences: { language: 'pt' } });
  const pictures: string[] = [];
  async function shootAfter(step: Promise<unknown>): Promise<void> {
    await step;
    await page.waitForTimeout(SETTLE_MS);
    const picture = (await page.screenshot()).toString('base64');
    pictures.push(`<img style="border-radius: 24px" src="data:image/png;base64,${picture}">`);
  }
  const tap = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).first().click();

  await page.goto('/');
  await page.addStyleTag({ content: '#ribbon { display: none }' });
  await shootAfter(page.getByTestId('map').waitFor());
  await shootAfter(tap('Perto de mim'));
  await shootAfter(tap(/\d m$/));
  await tap('Voltar');
  await shootAfter(page.getByRole('tab', { name: 'Resultados' }).click());
  await page.emulateMedia({ colorScheme: 'dark' });
  await shootAfter(tap('As minhas chaves'));

  const strip = 'display: flex; gap: 20px; width: max-content; padding: 20px; background: #e4dcd9';
  await page.goto('about:blank');
  await page.setContent(`<main style="${strip}">${pictures.join('')}</main>`);
  await page.locator('main').screenshot({ path: join(__dirname, '../docs/screens.png') });
}).catch(fail);
