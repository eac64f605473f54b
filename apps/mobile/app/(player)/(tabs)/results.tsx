import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LatestResult } from '@/components/business/LatestResult';
import { NotDownloaded } from '@/components/feedback/NotDownloaded';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { paths } from '@/config/paths';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useDraws } from '@/hooks/useStored';
import { useThisHour } from '@/hooks/useThisHour';
import { useWording } from '@/hooks/useWording';
import { latestDraws } from '@/services/draws/latestDraws';

export default function ResultsScreen(): ReactNode {
  const { t } = useWording();
  const draws = useDraws();
  const now = useThisHour();
  const refreshControl = usePullToRefresh();
  const openKeys = (): void => router.navigate(paths.keys);

  return (
    <Screen
      isTab
      title={t('tabs.results')}
      action={
        <Button label={t('keys.title')} icon="key" look="onBrand" compact onPress={openKeys} />
      }
    >
      {draws.length > 0 ? (
        <Page refreshControl={refreshControl}>
          {latestDraws(draws).map((latest) => (
            <LatestResult key={latest.game} now={now} {...latest} />
          ))}
        </Page>
      ) : (
        <NotDownloaded title={t('sync.drawsMissing')} />
      )}
    </Screen>
  );
}
