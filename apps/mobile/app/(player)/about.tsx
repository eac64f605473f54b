import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Filigree } from '@/components/cultural/Filigree';
import { Logo } from '@/components/cultural/Logo';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useHandOff } from '@/hooks/useHandOff';
import { useWording } from '@/hooks/useWording';
import { spacedPhone } from '@/i18n/retailerText';
import { space } from '@/theme';

const HELP_LINE = '+351214193721';

export default function AboutScreen(): ReactNode {
  const { t } = useWording();
  const { call } = useHandOff();
  return (
    <Screen title={t('about.title')}>
      <Page>
        <View style={styles.identity}>
          <Logo size={80} />
          <Text variant="display">{t('appName')}</Text>
          <Hint>{t('about.version', { version: Constants.expoConfig?.version })}</Hint>
          <Filigree />
        </View>
        <Section title={t('about.independence')}>
          <Card>
            <Text>{t('common.disclaimer')}</Text>
          </Card>
        </Section>
        <Section title={t('about.responsible')}>
          <Card>
            <Text>{t('common.adultsOnly')}</Text>
            <ListRow
              icon="phone"
              title={t('about.helpLine')}
              detail={spacedPhone(HELP_LINE)}
              onPress={() => call(HELP_LINE)}
            />
          </Card>
        </Section>
        <Section title={t('about.privacy')}>
          <Card>
            <Text>{t('about.privacyPhone')}</Text>
            <Text>{t('about.privacyServer')}</Text>
            <Text>{t('about.privacyMaps')}</Text>
          </Card>
        </Section>
        <Section title={t('about.credits')}>
          <Hint>{t('about.creditsBody')}</Hint>
        </Section>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { alignItems: 'center', gap: space.xs } });
