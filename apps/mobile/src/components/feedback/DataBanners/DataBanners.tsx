import type { ReactNode } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useSynced, useUnreadable } from '@/hooks/useStored';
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

function UnreadableBanner(): ReactNode {
  const { t } = useWording();
  const { preferences, favourites, keys } = useRuntime();
  const lacksPreferences = useUnreadable('preferences');
  const lacksLists = [useUnreadable('favourites'), useUnreadable('keys')].includes(true);
  if (!lacksPreferences && !lacksLists) return null;

  const retry = {
    label: t('common.retry'),
    onPress: () => [preferences, favourites, keys].forEach(({ load }) => load()),
  };
  const reset = { label: t('saving.resetPreferences'), onPress: preferences.erase };
  return (
    <Banner
      icon="file-alert"
      text={t('saving.unreadableBanner')}
      actions={lacksPreferences ? [retry, reset] : [retry]}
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
