import { test as base, expect } from '@playwright/test';

import { serveExportedApp } from '../../dev/browser/exportedApp';
import { preparePhone } from '../../dev/browser/preparePhone';
import { startScratchServer } from '../../dev/browser/scratchServer';

/** Chromium itself reports each request that fails, which some journeys make happen. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection/;

function phoneOn(page, server) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const phone = {
    button: byRole('button'),
    heading: byRole('heading'),
    toggle: byRole('switch'),
    checkbox: byRole('checkbox'),
    radio: byRole('radio'),
    field: byRole('textbox'),
    /** Text on the screen in front; other tabs and screens stay in the page, hidden. */
    text: (text) => page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *)')),
    tab: (name) => byRole('tab')(name).click(),
    tap: (name) => phone.button(name).click(),
    handOff: page.getByTestId('hand-off'),
    alerts: page.getByTestId('notification'),
    markers: page.getByTestId('map').getByRole('button'),
    listed: page.getByTestId('finder-list').getByRole('button'),

    async install(player) {
      await preparePhone(page.context(), server.url, player);
      await page.goto('/');
    },

    async passOnboarding({ allow }) {
      await phone.tap('Continue');
      await phone.tap('Continue');
      await phone.tap(allow ? 'Allow location' : 'Not now');
      await phone.tap(allow ? 'Allow notifications' : 'Not now');
    },

    /** Opens the app as a player who is past onboarding, once its data is down. */
    async open(path = '/', player = {}) {
      await preparePhone(page.context(), server.url, player);
      await page.goto(path);
      await page.waitForFunction(() => localStorage.getItem('synced/outcome'));
    },

    /** The app's own files are on the phone, so they still load. */
    async setAirplaneMode(on) {
      await page.route('/**', async (route) => route.fulfill({ response: await route.fetch() }));
      await page.context().grantPermissions(['local-network-access']);
      await page.context().setOffline(on);
    },
  };
  return phone;
}

export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const site = await serveExportedApp();
      await provide(site);
      site.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),

  async server({ site }, provide) {
    const server = await startScratchServer(site.url);
    await provide(server);
    await server.close();
  },

  async phone({ server, page }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      const isComplaint = ['error', 'warning'].includes(message.type());
      if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
    });
    await provide(phoneOn(page, server));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(complaints, 'the console stays clean').toEqual([]);
  },
});

export const labelsOf = (locator) =>
  locator.evaluateAll((elements) => elements.map((element) => element.ariaLabel));

export { expect };
