import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useWording } from '@/hooks/useWording';

import { StepPage, type StepProps } from './StepPage';

export function DownloadStep(props: StepProps): ReactNode {
  const { t, count } = useWording();
  const { synced } = useRuntime();
  const { catalog, status, progress, diskFull } = useStore(synced.store);
  const finish = useEffectEvent(props.onDone);

  // Retailers are saved last, so with them the download is whole.
  useEffect(() => {
    if (catalog) finish();
    else void synced.sync();
  }, [catalog, synced]);

  if (status === 'failed') {
    const problem = diskFull ? 'diskFull' : 'failed';
    return (
      <StepPage
        {...props}
        icon={diskFull ? 'harddisk-remove' : 'wifi-off'}
        title={t(`onboarding.${problem}Title`)}
        body={t(`onboarding.${problem}Body`)}
        main={{ label: t('common.retry'), onPress: synced.sync }}
      />
    );
  }

  const state = progress
    ? t('onboarding.downloadingRetailers', {
        received: count(progress.received),
        total: count(progress.total),
      })
    : t('onboarding.downloadingResults');
  return (
    <StepPage
      {...props}
      icon="cloud-download"
      title={t('onboarding.downloadTitle')}
      body={t('onboarding.downloadBody')}
    >
      <ProgressBar label={state} share={progress?.total ? progress.received / progress.total : 0} />
      <Text centred>{state}</Text>
    </StepPage>
  );
}
