import { pushSubscriptions } from '@sorte-perto/server/push/tables';

import { makeTestDraw } from '../dev/operator/makeTestDraw';

import { expect, test } from './support/journey';
import { shop, stock } from './support/shops';

test('acceptance 10: with Joker off, a Joker draw is silent and a Totoloto draw alerts', async ({
  phone,
  page,
  server,
}) => {
  const reportsTags = (count) =>
    page.waitForResponse((reply) => reply.request().postDataJSON()?.tags?.length === count);
  await phone.install();
  await Promise.all([reportsTags(5), phone.passOnboarding({ allow: true })]);
  await phone.tab('Settings');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(5);
  await Promise.all([reportsTags(4), phone.toggle('Joker').click()]);

  await phone.tab('Results');
  await server.publish([await makeTestDraw(server.db, 'joker', new Date())]);
  await expect(phone.button(/^Joker\./)).toBeVisible();
  const totoloto = await makeTestDraw(server.db, 'totoloto', new Date());
  await server.publish([totoloto]);

  await expect(phone.alerts).toHaveText([
    new RegExp(`^Totoloto.*${totoloto.numbers.map(Number).join(' ')}`),
  ]);
  await phone.alerts.getByRole('button').first().click();
  await expect(phone.text(`Draw ${totoloto.drawNumber}`)).toBeVisible();
});

test('denied notifications disable the switches and link to the settings', async ({
  phone,
  page,
}) => {
  await page.addInitScript(() => localStorage.setItem('dev/notifications', 'denied'));
  await phone.open('/settings');
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(6);
  await phone.tap('Open settings');
  await expect(phone.handOff).toContainText('System settings');
});

test('language and theme apply at once and outlast a restart', async ({ phone, page }) => {
  await phone.open('/settings');
  await phone.tap('Theme, System');
  await phone.radio('Dark').click();
  await phone.tap('Language, English');
  await phone.radio('Português').click();
  await expect(phone.heading('Definições')).toBeVisible();
  await page.reload();
  await expect(phone.button('Tema, Escuro')).toBeVisible();
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', 'rgb(39, 27, 25)');
});

test('"Delete my data" asks, then leaves nothing on the phone or the server', async ({
  phone,
  page,
  server,
}) => {
  await stock(server, [shop('a')]);
  await phone.open('/retailer/a');
  await phone.field('Private note').fill('Secret');
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.toggle('Totoloto').click();
  await expect.poll(() => server.db.$count(pushSubscriptions)).toBe(1);

  await phone.tap('Delete my data');
  await phone.tap('Delete');
  await expect(phone.heading('Welcome to Sorte Perto')).toBeVisible();
  await expect.poll(() => server.db.$count(pushSubscriptions)).toBe(0);
  const ownKeys = () => Object.keys(localStorage).filter((key) => !/^(synced|dev)\//.test(key));
  await expect.poll(() => page.evaluate(ownKeys)).toEqual([]);

  await phone.setAirplaneMode(true);
  await phone.passOnboarding({ allow: false });
  await expect(phone.markers).toHaveCount(1);
});

test('a draw-night reminder leads from any screen to the one Results tab', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.open('/settings');
  await phone.toggle('Totoloto').click();
  await phone.toggle(/^Draw-night reminder/).click();
  await page.waitForFunction(() => localStorage.getItem('dev/reminders').includes('Totoloto'));
  await phone.tap('About Sorte Perto');

  await page.clock.fastForward(5 * 86_400_000);
  await phone
    .button(/^Draw night: Totoloto/)
    .first()
    .click();
  await expect(phone.heading('Results')).toBeVisible();
  await expect(page.locator('[role=tablist]')).toHaveCount(1);
});
