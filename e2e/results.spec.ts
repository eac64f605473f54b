import { drawDayUpTo } from '@sorte-perto/domain/calendar';
import { addDays, lisbonDay } from '@sorte-perto/domain/days';
import { draw } from '@sorte-perto/domain/test/samples';

import { madeUpDraw, madeUpDraws } from '../dev/operator/madeUpDraws';

import { expect, test } from './support/journey';

test('acceptance 9: results and history show offline, with only the offline banner', async ({
  phone,
  page,
  server,
}) => {
  const draws = madeUpDraws(new Date());
  const totoloto = draws.filter(({ game }) => game === 'totoloto').reverse();
  const spoken = ({ numbers }) =>
    new RegExp(`Numbers: ${numbers.slice(0, 4).map(Number).join(', ')}`);
  await server.publish(draws);
  await phone.open('/results');
  await phone.setAirplaneMode(true);
  await page.reload();

  await expect(phone.button(/\. /)).toContainText([
    'EuroMillions',
    'Totoloto',
    'M1lhão',
    'Totobola',
  ]);
  await expect(page.getByRole('main')).toContainText(/suspended since 2017\.$/);
  await phone.tap(spoken(totoloto[0]));
  await expect(phone.text(`20 of ${totoloto.length}`)).toBeAttached();
  await phone.tap(spoken(totoloto[1]));
  await expect(phone.text('Stake refunded')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText([/You are offline/]);
  await phone.tap('Share');
  await expect(phone.handOff).toContainText(totoloto[1].numbers.map(Number).join(' '));

  await phone.tap('OK');
  await phone.tap('Back');
  await phone.tap('Show earlier draws');
  await expect(phone.text(`40 of ${totoloto.length}`)).toBeAttached();
});

test('R1, R4 and R8: a card says what is outstanding, pending, unknown or corrected', async ({
  phone,
  server,
}) => {
  await phone.open('/results');
  await expect(phone.heading('Results not yet downloaded')).toBeVisible();

  const weekOld = madeUpDraw(
    'euromillions',
    drawDayUpTo('euromillions', addDays(lisbonDay(new Date()), -7)),
    1,
  );
  const published = { ...weekOld, numbers: draw().numbers, jackpot: null, prizes: [] };
  await server.publish([published]);
  const card = phone.button(/^EuroMillions\./);
  await expect(card).toHaveAccessibleName(
    /37 and 45.*Not available.*still outstanding\. Prizes pending$/,
  );

  await server.publish([{ ...published, numbers: ['04', '11', '23', '37', '46'] }]);
  await expect(card).toHaveAccessibleName(/37 and 46.*Numbers corrected/);
});

test('a failed sync shows a banner over the stored data, until Retry works', async ({
  phone,
  page,
  server,
}) => {
  await server.publish(madeUpDraws(new Date()));
  await phone.open('/results');
  await page.route('**/sync/*', (route) => route.fulfill({ status: 500 }));
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Could not update');
  await expect(phone.button(/^Totoloto\./)).toBeVisible();
  await page.unroute('**/sync/*');
  await phone.tap('Retry');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const timezoneId of ['Europe/Lisbon', 'Atlantic/Azores', 'America/Toronto']) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`R10: 2026-01-09 is Friday 9 January in ${timezoneId}`, async ({ phone, page }) => {
      // The real server no longer serves a draw this old.
      await page.route('**/sync/draws*', async (route) => {
        const headers = {
          ...(await route.fetch()).headers(),
          date: 'Sat, 10 Jan 2026 09:00:00 GMT',
        };
        await route.fulfill({ headers, json: [draw({ id: 'winter', drawDate: '2026-01-09' })] });
      });
      await phone.open('/draw/winter');
      await expect(phone.text('Friday 9 January 2026')).toBeVisible();
    });
  });
}
