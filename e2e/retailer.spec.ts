import { listingPage } from '../dev/shops/listingPage';

import { expect, test } from './support/journey';
import { shop, stock } from './support/shops';

const SHOPS = [shop('a'), shop('b', { name: 'Quiosque', phone: null })];

test('acceptance 6: Call opens the dialler, and is absent without a phone', async ({
  phone,
  page,
  server,
}) => {
  await stock(server, SHOPS);
  await phone.open('/retailer/a');
  await phone.tap('Call');
  await expect(phone.handOff).toContainText('tel:+351213456789');
  await page.goto('/retailer/b');
  await expect(phone.button('Share')).toBeVisible();
  await expect(phone.button('Call')).toHaveCount(0);
});

test('acceptance 7: Share gives the name, address, phone and a coordinate link', async ({
  phone,
  server,
}) => {
  await stock(server, SHOPS);
  await phone.open('/retailer/a');
  await phone.tap('Share');
  await expect(phone.handOff).toContainText(
    'Papelaria Central Avenida da Liberdade, 1, 1250-139 Lisboa Phone +351213456789 ' +
      'https://www.google.com/maps/search/?api=1&query=38.72,-9.14',
  );
});

test('acceptance 8: a favourite takes a note of 200 characters, and a swipe removes it', async ({
  phone,
  page,
  server,
}) => {
  await stock(server, SHOPS);
  await phone.open('/retailer/a');
  await phone.toggle('Favourite').click();
  await phone.field('Private note').pressSequentially('0123456789'.repeat(21));
  await expect(phone.field('Private note')).toHaveValue('0123456789'.repeat(20));
  await expect(phone.text('200/200')).toBeVisible();
  await phone.tap('Back');
  await phone.tab('Favourites');
  const note = phone.text('0123456789'.repeat(20));
  await expect(note).toBeVisible();

  const { x, y, width } = await note.boundingBox();
  await page.mouse.move(x + width - 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x, y + 10, { steps: 10 });
  await page.mouse.up();
  await expect(phone.heading('No favourites yet')).toBeVisible();

  await phone.tap('Undo');
  await expect(note).toBeVisible();
});

test('acceptance 11: a favourite that left the list is "No longer listed", with Remove', async ({
  phone,
  server,
}) => {
  await stock(server, SHOPS);
  await phone.open('/retailer/a');
  await phone.field('Private note').fill('Shut at lunch');
  await phone.tap('Save note');
  await phone.toggle('Favourite').dblclick();
  await phone.tap('Back');

  await stock(server, SHOPS.slice(1));
  await phone.tab('Settings');
  await phone.tap(/^Update now/);
  await phone.tab('Favourites');
  await expect(phone.text('No longer listed')).toBeVisible();
  await expect(phone.button('Papelaria Central, Lisboa, Shut at lunch')).toBeVisible();
  await phone.tap('Remove');
  await phone.tap('Go to Map');
  await expect(phone.markers).toHaveAttribute('title', 'Quiosque');
});

test("a shop from the operator's listing is found, called and marked as approximate", async ({
  phone,
  server,
}) => {
  await server.loadRetailers(listingPage([shop('a')]), 'lisboa.html');
  await phone.open();
  await phone.field('Search retailers').fill('central av liberdade');
  await phone.tap(/^Papelaria Central.*≈/);
  await expect(phone.text('The pin on the map is approximate')).toBeVisible();

  for (const [action, handedOver] of [
    ['Call', /tel:\+351213456789/],
    ['Directions by address', /geo:0,0\?q=Av.*Liberdade.*1250-139%20Lisboa/],
    ['Get directions', /geo:0,0\?q=38\.\d+,-9\.\d+\(Papelaria%20Central\)/],
    ['Share', /approximate/],
  ]) {
    await phone.tap(action);
    await expect(phone.handOff).toContainText(handedOver);
  }
});

test('links to what does not exist get a friendly page', async ({ phone, page }) => {
  await phone.open('/retailer/nobody');
  await expect(phone.heading('Retailer not found')).toBeVisible();
  for (const path of ['/nowhere', '/history/bingo', '/municipality/0000']) {
    await page.goto(path);
    await phone.tap('Go to Map');
    await expect(phone.button('Near me')).toBeVisible();
  }
});
