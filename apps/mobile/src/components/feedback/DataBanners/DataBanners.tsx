import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useSynced } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

import { Banner } from '../Banner';

function SyncBanner(): ReactNode {
  const { t } = useWording();
  const { catchUp } = useRuntime();
  const online = useSynced('online');
  const lastError = useSynced('lastError');
  const diskFull = useSynced('diskFull');
  if (!online) return <Banner icon="wifi-off" text={t('sync.offline')} />;
  if (!lastError) return null;
  return (
    <Banner
      icon="sync-alert"
      text={t(diskFull ? 'sync.diskFull' : 'sync.failed')}
      actions={[{ label: t('common.retry'), onPress: catchUp }]}
    />
  );
}

const isUnreadable = (state: { unreadable: boolean }): boolean => state.unreadable;

function UnreadableBanner(): ReactNode {
  const { t } = useWording();
  const { preferences, favourites, keys } = useRuntime();
  const unreadable = [
    useStore(preferences.store, isUnreadable),
    useStore(favourites.store, isUnreadable),
    useStore(keys.store, isUnreadable),
  ];
  if (!unreadable.includes(true)) return null;
  const readAgain = (): void => [preferences, favourites, keys].forEach(({ load }) => load());
  return (
    <Banner
      icon="file-alert"
      text={t('saving.unreadableBanner')}
      actions={[{ label: t('common.retry'), onPress: readAgain }]}
    />
  );
}

/** Says on every screen when what is shown may be old or incomplete. */
export function DataBanners(): ReactNode {
  return (
    <>
      <SyncBanner />
      <UnreadableBanner />
    </>
  );
}
