import { LANGUAGES, TEXT_SIZES, THEME_CHOICES } from '@sorte-perto/domain/player';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AlertSettings } from '@/components/business/AlertSettings';
import { DataSettings } from '@/components/business/DataSettings';
import { PreferenceRow } from '@/components/business/PreferenceRow';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { paths } from '@/config/paths';
import { useWording } from '@/hooks/useWording';

export default function SettingsScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Screen isTab title={t('tabs.settings')}>
      <Page>
        <AlertSettings />
        <Section title={t('settings.preferences')}>
          <RowGroup>
            <PreferenceRow
              name="language"
              icon="translate"
              label={t('settings.language')}
              options={LANGUAGES}
              nameOf={(language) => t(`languages.${language}`)}
            />
            <PreferenceRow
              name="theme"
              icon="palette"
              label={t('settings.theme')}
              options={THEME_CHOICES}
              nameOf={(theme) => t(`settings.themes.${theme}`)}
            />
            <PreferenceRow
              name="textSize"
              icon="format-size"
              label={t('settings.textSize')}
              options={TEXT_SIZES}
              nameOf={(size) => t(`settings.textSizes.${size}`)}
            />
          </RowGroup>
        </Section>
        <DataSettings />
        <Section title={t('about.title')}>
          <RowGroup>
            <ListRow
              icon="information"
              title={t('about.row')}
              onPress={() => router.navigate(paths.about)}
            />
          </RowGroup>
          <Hint>{t('common.disclaimer')}</Hint>
        </Section>
      </Page>
    </Screen>
  );
}
