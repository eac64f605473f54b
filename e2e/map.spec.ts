import { ROSSIO } from '../dev/browser/preparePhone';

import { expect, labelsOf, test } from './support/journey';
import { NATION, shop, snapshotOf, stock } from './support/shops';

function haversine(a, b) {
  const [lat1, lat2, across] = [a.lat, b.lat, b.lng - a.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const h =
    Math.sin((lat2 - lat1) / 2) ** 2 + Math.cos(lat1) * Math.cos(lat2) * Math.sin(across / 2) ** 2;
  return 12_742_000 * Math.asin(Math.sqrt(h));
}

test('acceptance 3: "Near me" lists the 20 nearest in ascending distance', async ({
  phone,
  server,
}) => {
  await stock(server, NATION);
  await phone.open();
  await phone.tap('Near me');

  await expect(phone.listed).toHaveCount(20);
  const { retailers } = await snapshotOf(server);
  const nearest = retailers
    .sort((a, b) => haversine(ROSSIO, a) - haversine(ROSSIO, b))
    .slice(0, 20);
  const labels = await labelsOf(phone.listed);
  expect(labels[0]).toContain(`${nearest[0].name}, ${nearest[0].address}`);
  expect(labels.map((label) => label.match(/(\d+) m$/)[1])).toEqual(
    nearest.map((retailer) => String(Math.round(haversine(ROSSIO, retailer) / 10) * 10)),
  );
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('acceptance 4: a banner links to the system settings and to Browse by area', async ({
    phone,
    server,
  }) => {
    await stock(server, [shop('a')]);
    await phone.open();
    await expect(phone.text('no access to your location')).toBeVisible();
    await phone.tap('Nearest to here');
    await expect(phone.listed).toHaveCount(1);
    await phone.tap('Open settings');
    await expect(phone.handOff).toContainText('System settings');
    await phone.tap('Browse by area');
    await expect(phone.button('Lisboa, 1 retailer')).toBeVisible();
  });
});

test('with no fix in ten seconds, location is unavailable', async ({ phone, page }) => {
  await page.clock.install();
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await phone.open();
  await phone.tap('Near me');
  await page.clock.fastForward(10_000);
  await expect(phone.text('Location unavailable')).toBeVisible();
  await expect(phone.button('Browse by area')).toBeVisible();
});

test('a fix far from Portugal gets a helpful line, and the pins stay in view', async ({
  phone,
  context,
  server,
}) => {
  await stock(server, [shop('a')]);
  await context.setGeolocation({ latitude: 43.65, longitude: -79.38 });
  await phone.open();
  await phone.tap('Near me');
  await expect(phone.text('far from Portugal')).toBeVisible();
  await expect(phone.markers).toBeInViewport();
});

test('search narrows the pins, lists the nearest first and offers the municipality', async ({
  phone,
  page,
  server,
}) => {
  const inEvora = { locality: 'Évora', municipalityCode: '0705', postcode: '7000-508', lat: 38.57 };
  await stock(server, [
    shop('lisbon'),
    shop('far', { ...inEvora, name: 'Café Arcada', lng: -7.8 }),
    shop('near', { ...inEvora, name: 'Quiosque Giraldo', lng: -7.91 }),
  ]);
  await phone.open();
  await phone.field('Search retailers').fill('EVORA');
  await expect(phone.listed).toContainText(['Municipality', 'Quiosque Giraldo', 'Café Arcada']);
  await expect.poll(() => labelsOf(phone.markers)).toEqual(['2 retailers']);

  await phone.field('Search retailers').fill('giraldo');
  await page.getByTitle('Quiosque Giraldo').click();
  await page.getByTestId('callout').click();
  await expect(phone.heading('Quiosque Giraldo')).toBeVisible();
});

test('P9: a cluster zooms in, and three shops at one point open as a list', async ({
  phone,
  page,
  server,
}) => {
  const names = ['Loja Azul', 'Loja Branca', 'Loja Verde'];
  await stock(server, [
    ...names.map((name) => shop(name, { name })),
    shop('other', { lat: 38.73 }),
  ]);
  await phone.open();
  await phone.tap('4 retailers');
  for (const name of names) {
    await phone.tap('3 retailers');
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(phone.heading(name)).toBeVisible();
    await phone.tap('Back');
  }
});

test('the game filter appears once games are known, and keeps shops with unknown ones', async ({
  phone,
  page,
  server,
}) => {
  const unknown = shop('unknown', { name: 'Quiosque' });
  await stock(server, [unknown]);
  await phone.open();
  await expect(phone.button('Azores')).toBeVisible();
  await expect(phone.button('Game')).toHaveCount(0);

  await stock(server, [
    unknown,
    shop('a', { name: 'Café', games: ['placard'] }),
    shop('b', { games: ['totoloto'] }),
  ]);
  await page.reload();
  await phone.tap('Game');
  await phone.radio('Placard').click();
  await expect.poll(() => labelsOf(phone.markers)).toEqual(['2 retailers']);
});

test("acceptance 5: a municipality's list holds its retailers and no others, by name", async ({
  phone,
  server,
}) => {
  await stock(
    server,
    NATION.filter(({ municipalityCode }) => municipalityCode !== '0701'),
  );
  const { retailers, municipalities } = await snapshotOf(server);
  const { code, retailerCount } = municipalities.find(({ name }) => name === 'Estremoz');
  await phone.open('/areas');
  await phone.tap(/^Évora,/);
  await phone.tap(`Estremoz, ${retailerCount} retailers`);

  const names = retailers.filter((each) => each.municipalityCode === code).map(({ name }) => name);
  await expect(phone.button(/ km$/)).toHaveCount(retailerCount);
  await expect(phone.button(/ km$/)).toContainText(names.sort(new Intl.Collator('pt').compare));
  await phone.toggle(/^Show on map/).click();
  await expect(phone.markers.first()).toBeInViewport();

  await phone.tap('Back');
  await phone.tap('Alandroal, 0 retailers');
  await expect(phone.heading('No retailers in this municipality')).toBeVisible();
});
