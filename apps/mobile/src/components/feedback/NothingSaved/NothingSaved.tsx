import type { ComponentProps, ReactNode } from 'react';

import { useUnreadable } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

import { EmptyPage } from '../EmptyPage';

type NothingSavedProps = ComponentProps<typeof EmptyPage> & { list: 'favourites' | 'keys' };

/** The empty state of a player's list. One that could not be read is never called empty. */
export function NothingSaved({ list, ...empty }: NothingSavedProps): ReactNode {
  const { t } = useWording();
  if (!useUnreadable(list)) return <EmptyPage {...empty} />;
  return (
    <EmptyPage
      icon="file-alert"
      title={t('saving.unreadableTitle')}
      help={t('saving.unreadableHelp')}
    />
  );
}
