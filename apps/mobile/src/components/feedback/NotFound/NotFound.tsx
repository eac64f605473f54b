import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { paths } from '@/config/paths';
import { useWording } from '@/hooks/useWording';

import { EmptyPage } from '../EmptyPage';

/** The screen for a link that leads nowhere. */
export function NotFound({ title, help }: { title?: string; help?: string }): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('appName')}>
      <EmptyPage
        icon="map-marker-question-outline"
        title={title ?? t('notFound.title')}
        help={help ?? t('notFound.help')}
        action={{ label: t('common.goToMap'), onPress: () => router.dismissTo(paths.map) }}
      />
    </Screen>
  );
}
