import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/hooks/useRuntime';
import { useSynced } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { deletePlayerData } from '@/store/deletePlayerData';

export function DataSettings(): ReactNode {
  const { t, time } = useWording();
  const runtime = useRuntime();
  const { synced, toasts } = runtime;
  const isSyncing = useSynced('status') === 'syncing';
  const lastSuccessAt = useSynced('lastSuccessAt');
  const [isAsking, setAsking] = useState(false);

  async function update(): Promise<void> {
    await runtime.catchUp();
    if (!synced.store.getState().lastError) toasts.show({ message: t('sync.updated') });
  }

  const erase = (): Promise<void> =>
    deletePlayerData(runtime).then(
      () => toasts.show({ message: t('settings.deleted') }),
      () => toasts.show({ message: t('settings.deleteFailed'), isError: true }),
    );

  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <ListRow
          icon="sync"
          title={t(isSyncing ? 'sync.updating' : 'sync.updateNow')}
          detail={
            lastSuccessAt
              ? t('sync.lastUpdate', { time: time(lastSuccessAt) })
              : t('sync.neverUpdated')
          }
          onPress={update}
        />
        <ListRow icon="delete" title={t('settings.delete')} onPress={() => setAsking(true)} />
      </RowGroup>
      {isAsking && (
        <ConfirmDialog
          title={t('settings.deleteTitle')}
          body={t('settings.deleteBody')}
          confirm={{ label: t('settings.deleteConfirm'), onPress: erase }}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
