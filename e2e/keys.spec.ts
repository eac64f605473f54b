import { drawDayUpTo } from '@sorte-perto/domain/calendar';
import { addDays, lisbonDay } from '@sorte-perto/domain/days';
import { balls, key, prizes } from '@sorte-perto/domain/test/samples';

import { wordingFor } from '@/i18n/wording';

import { madeUpDraw } from '../dev/operator/madeUpDraws';
import { makeTestDraw } from '../dev/operator/makeTestDraw';

import { expect, test } from './support/journey';
import { shop, stock } from './support/shops';

async function mark(phone, kind, ...numbers) {
  for (const number of numbers) await phone.checkbox(`${kind} ${number}`).click();
}

test('a typed key goes through a published draw to "collected"', async ({
  phone,
  page,
  server,
}) => {
  const day = drawDayUpTo('euromillions', addDays(lisbonDay(new Date()), -1));
  await stock(server, [shop('a')]);
  await phone.open('/results');
  await phone.tap('My keys');
  await phone.tap('Add a key');
  await mark(phone, 'Number', 1, 2, 4, 11, 23, 37);
  await phone.tap('Save key');
  await expect(phone.text('Mark at least 2')).toBeVisible();
  await mark(phone, 'Star', 3, 9);
  await expect(phone.text('Choose the day')).toBeVisible();
  await phone.tap('Another day');
  await page.getByRole('dialog').getByText(wordingFor('en').day(day, 'full')).click();
  await phone.field('Name (optional)').fill('Office');
  await phone.field('People who share the prize').fill('7');
  await phone.tap('Save key');
  await expect(phone.button(/^Office\..*6 bets.*Result not downloaded/)).toHaveCount(1);

  const drawn = { ...madeUpDraw('euromillions', day, 1), ...balls('04 11 23 37 45 + 03 09') };
  await server.publish([{ ...drawn, prizes: [] }]);
  await expect(phone.button(/^Office\..*Won, amount pending/)).toBeAttached();
  await server.publish([{ ...drawn, prizes: prizes({ '4+2': 40, '3+2': 5 }) }]);

  for (const text of [
    '2 × €40',
    '4 × €5',
    '4 shares of €14.29 and 3 shares of €14.28',
    'Collect it at any retailer',
    'Papelaria Central',
  ]) {
    await expect(phone.text(text)).toBeVisible();
  }
  await expect(page.getByRole('img').first()).toHaveAccessibleName(
    /Matched\. Numbers: 4, 11, 23 and 37/,
  );
  await phone.checkbox('Collected').click();
  await expect(phone.heading('Prizes to collect')).toHaveCount(0);

  await page.reload();
  await phone.tap(/^Office\./);
  await expect(phone.checkbox('Collected')).toBeChecked();
  await page.goto('/results');
  await expect(phone.button(/^EuroMillions\..*Your key: Won €100$/)).toBeVisible();
});

test('a code typed in any case wins its M1lhão draw', async ({ phone, server }) => {
  await phone.open('/keys');
  await phone.tap('Add a key');
  await phone.radio('M1lhão').click();
  await phone.field('Code').fill('jhg 04555');
  await phone
    .radio(/ \d{4}$/)
    .last()
    .click();
  await phone.tap('Save key');
  await server.publish([
    { ...(await makeTestDraw(server.db, 'milhao', new Date())), numbers: ['JHG04555'] },
  ]);
  await expect(phone.text('€801,000')).toBeVisible();
  await expect(phone.text('Games Department')).toBeVisible();
});

test('a standing key is edited and removed, and nothing goes without a question', async ({
  phone,
}) => {
  await phone.open('/keys');
  await phone.tap('Add a key');
  await phone.radio('Totoloto').click();
  await mark(phone, 'Number', 1, 2, 3, 4, 5);
  await phone.tap('Back');
  await phone.tap('Cancel');
  await mark(phone, 'Lucky Number', 13);
  await phone.radio('Every week').click();
  await phone
    .radio(/ \d{4}$/)
    .last()
    .click();
  await phone.checkbox('Wednesday').click();
  await phone.tap('Save key');

  await phone.tap(/^Totoloto\. Every Saturday.*Not drawn yet/);
  await phone.tap('Edit');
  await mark(phone, 'Number', 5, 49);
  await phone.tap('Save key');
  await phone.tap('Edit');
  await expect(phone.checkbox('Number 49')).toBeChecked();
  await mark(phone, 'Number', 7);
  await phone.tap('Back');
  await phone.tap('Leave without saving');

  await phone.tap('Remove key');
  await phone.tap('Remove');
  await expect(phone.heading('No keys yet')).toBeVisible();
});

test('reusing a key that won asks first, and a double tap collects only one prize', async ({
  phone,
  server,
}) => {
  const day = drawDayUpTo('euromillions', addDays(lisbonDay(new Date()), -1));
  await server.publish([
    { ...madeUpDraw('euromillions', day, 1), ...balls('04 11 23 37 45 + 03 09') },
  ]);
  const keys = ['a', 'b'].map((id) => key('01 02 03 04 11 + 01 02', { id, from: day, until: day }));
  await phone.open('/keys', { keys });
  await phone.checkbox('Collected').first().dblclick();
  await expect(phone.checkbox('Collected')).toHaveCount(1);

  await phone
    .button(/^EuroMillions\./)
    .last()
    .click();
  await phone.tap('Edit');
  await phone
    .radio(/ \d{4}$/)
    .last()
    .click();
  await phone.tap('Save key');
  await phone.tap('Save as a new key');
  await phone.heading('Key').waitFor();
  await phone.tap('Back');
  await expect(phone.button(/Not drawn yet$/)).toHaveCount(1);
  await expect(phone.checkbox('Collected')).toHaveCount(1);
});
