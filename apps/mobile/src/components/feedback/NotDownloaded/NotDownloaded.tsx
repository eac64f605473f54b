import type { ReactNode } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useSynced } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

import { EmptyPage } from '../EmptyPage';
import { Skeleton } from '../Skeleton';

/** Stands for synced data that the phone lacks: a skeleton while it may be coming. */
export function NotDownloaded({ title, help }: { title: string; help?: string }): ReactNode {
  const { t } = useWording();
  const { catchUp } = useRuntime();
  if (useSynced('status') === 'syncing') return <Skeleton />;
  return (
    <EmptyPage
      icon="cloud-download-outline"
      title={title}
      help={help ?? t('sync.missingHelp')}
      action={{ label: t('sync.updateNow'), onPress: catchUp }}
    />
  );
}
