import { wordingFor } from '@/i18n/wording';

import { samplePlayer } from '../dev/browser/samplePlayer';
import { madeUpDraws } from '../dev/operator/madeUpDraws';

import { faultsOn } from './support/inspect';
import { expect, test } from './support/journey';
import { NATION, stock } from './support/shops';

/** Each two of language, theme and size meet in every combination. */
const LOOKS = [
  { language: 'pt', theme: 'light', textSize: 'largest', width: 320 },
  { language: 'en', theme: 'dark', textSize: 'largest', width: 320 },
  { language: 'pt', theme: 'dark', textSize: 'normal', width: 320 },
  { language: 'en', theme: 'light', textSize: 'normal', width: 430 },
];

for (const { width, ...preferences } of LOOKS) {
  test.describe(`${Object.values(preferences).join(', ')}, ${width} px`, () => {
    test.use({ viewport: { width, height: width * 2 }, reducedMotion: 'reduce' });
    const { t } = wordingFor(preferences.language);

    test('every screen meets WCAG 2.2 AA, with full targets and nothing clipped', async ({
      phone,
      page,
      context,
      server,
    }) => {
      test.slow();
      const draws = madeUpDraws(new Date());
      await Promise.all([stock(server, NATION), server.publish(draws)]);
      await phone.install({
        ...samplePlayer(NATION, draws),
        preferences: { ...preferences, onboardingDone: false },
      });

      const starting = (text) => phone.button(new RegExp(`^${text}`)).first();
      const inspect = async (step) =>
        expect.soft(await faultsOn(page), `after ${step}`).toEqual([]);
      async function visit(...controls) {
        for (const control of controls) {
          await control.click();
          await inspect(control);
        }
      }
      const tab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) });
      const button = (key) => phone.button(t(key)).last();
      async function back(times = 1) {
        while (times--) await phone.tap(t('common.back'));
      }

      await button('onboarding.continue').waitFor();
      await inspect('launch');
      await phone.setAirplaneMode(true);
      await visit(
        ...['continue', 'continue', 'notNow', 'notNow'].map((key) => button(`onboarding.${key}`)),
      );
      await phone.setAirplaneMode(false);
      await button('common.retry').click();
      await phone.markers.first().waitFor();
      await inspect('the download');
      await visit(button('map.nearMe'), phone.listed.first());
      await back();
      await visit(
        tab('areas'),
        starting('Castelo Branco'),
        starting('Castelo Branco'),
        page.getByRole('switch'),
      );
      await back(2);
      await visit(tab('favourites'), tab('results'));
      for (const game of ['euromillions', 'totobola']) {
        await visit(starting(t(`games.${game}`)), phone.button(/\d\/\d{4}/).first());
        await back(2);
      }
      await visit(
        button('keys.title'),
        button('keys.add'),
        button('keyForm.otherDay'),
        button('common.close'),
      );
      await visit(phone.radio('M1lhão'), button('keyForm.save'));
      await page.goto('/keys/totoloto');
      await visit(button('keys.edit'), button('common.back'));
      await context.clearPermissions();
      await context.grantPermissions([]);
      await phone.setAirplaneMode(true);
      await page.goto('/about');
      await button('common.back').waitFor();
      await inspect('About');
      await visit(
        button('common.back'),
        tab('settings'),
        starting(t('settings.theme')),
        button('common.close'),
        button('settings.delete'),
      );
    });
  });
}
