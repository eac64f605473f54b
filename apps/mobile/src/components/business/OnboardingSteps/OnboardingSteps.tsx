import { GAME_IDS } from '@sorte-perto/domain/games';
import { LANGUAGES } from '@sorte-perto/domain/player';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { usePreference } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

import { StepPage, type StepProps } from './StepPage';

export function WelcomeStep(props: StepProps): ReactNode {
  const { t } = useWording();
  return (
    <StepPage
      {...props}
      title={t('onboarding.welcomeTitle')}
      body={t('onboarding.welcomeBody')}
      main={{ label: t('onboarding.continue'), onPress: props.onDone }}
    >
      <Card>
        <Text>{t('common.disclaimer')}</Text>
        <Text strong>{t('common.adultsOnly')}</Text>
      </Card>
    </StepPage>
  );
}

export function LanguageStep(props: StepProps): ReactNode {
  const { t } = useWording();
  const { preferences } = useRuntime();
  return (
    <StepPage
      {...props}
      icon="translate"
      title={t('onboarding.languageTitle')}
      body={t('onboarding.languageBody')}
      main={{ label: t('onboarding.continue'), onPress: props.onDone }}
    >
      <Choices
        label={t('settings.language')}
        options={LANGUAGES}
        nameOf={(language) => t(`languages.${language}`)}
        value={usePreference('language')}
        onChange={(language) => preferences.set({ language })}
      />
    </StepPage>
  );
}

interface PermissionStepProps extends StepProps {
  name: 'location' | 'notifications';
}

export function PermissionStep({ name, ...props }: PermissionStepProps): ReactNode {
  const { t } = useWording();
  const { location, alerts, preferences } = useRuntime();

  async function ask(): Promise<void> {
    if (name === 'location') await location.permission.request();
    else if (await alerts.permission.request())
      await preferences.set({ notifyGames: [...GAME_IDS] });
    props.onDone();
  }

  return (
    <StepPage
      {...props}
      icon={name === 'location' ? 'map-marker-radius' : 'bell-ring'}
      title={t(`onboarding.${name}.title`)}
      body={t(`onboarding.${name}.body`)}
      main={{ label: t(`onboarding.${name}.allow`), onPress: ask }}
      other={{ label: t('onboarding.notNow'), onPress: props.onDone }}
    />
  );
}
