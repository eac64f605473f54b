import { madeUpDraws } from '../dev/operator/madeUpDraws';

import { expect, labelsOf, test } from './support/journey';
import { NATION, shop, stock } from './support/shops';

test('acceptance 1: a first launch offline asks for a connection and shows no data', async ({
  phone,
  page,
  server,
}) => {
  await stock(server, [shop('a')]);
  await phone.setAirplaneMode(true);
  await phone.install();
  await expect(phone.text('takes no bets')).toBeVisible();
  await expect(phone.text('18 or over')).toBeVisible();
  await phone.passOnboarding({ allow: false });

  await expect(phone.heading('Connection needed for first download')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['Retry']);
  await expect(page.getByRole('tab')).toHaveCount(0);

  await phone.setAirplaneMode(false);
  await phone.tap('Retry');
  await expect(phone.markers).toHaveCount(1);
});

test('acceptance 2: the first download ends at pins, and Settings shows its time', async ({
  phone,
  page,
  server,
}) => {
  await stock(server, NATION);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  let pages = 0;
  await page.route('**/sync/retailers*', async (route) => {
    if (++pages === 3) await held;
    await route.continue();
  });
  await phone.install();
  await phone.passOnboarding({ allow: true });
  await expect(phone.text('1,000 of 5,000 retailers')).toBeVisible();
  letThrough();

  const shopsOnMap = async () =>
    (await labelsOf(phone.markers)).reduce(
      (sum, label) => sum + Number(label.match(/^([\d,]+) retailers$/)?.[1].replace(',', '') ?? 1),
      0,
    );
  await expect
    .poll(shopsOnMap)
    .toBe(NATION.filter(({ districtCode }) => districtCode < '30').length);
  await phone.tap('Madeira');
  await expect
    .poll(shopsOnMap)
    .toBe(NATION.filter(({ districtCode }) => districtCode[0] === '3').length);

  await phone.tab('Settings');
  await expect(phone.text(/^Last update: .+ \d\d:\d\d$/)).toBeVisible();
});

test('a server without retailers gives an honest empty map, and results still work', async ({
  phone,
  server,
}) => {
  await server.publish(madeUpDraws(new Date()));
  await phone.install();
  await phone.passOnboarding({ allow: false });
  await expect(phone.text('Our list has no retailers yet')).toBeVisible();
  await expect(phone.markers).toHaveCount(0);
  await phone.tap('See results');
  await expect(phone.button(/^EuroMillions\./)).toBeVisible();
});

test.describe('on a Portuguese phone', () => {
  test.use({ locale: 'pt-PT' });

  test('onboarding starts in Portuguese, and a new language applies at once', async ({ phone }) => {
    await phone.install();
    await phone.tap('Continuar');
    await expect(phone.radio('Português')).toBeChecked();
    await phone.radio('English').click();
    await expect(phone.heading('Choose your language')).toBeVisible();
  });
});
