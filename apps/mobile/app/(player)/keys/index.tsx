import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { KeysList } from '@/components/business/KeysList';
import { NothingSaved } from '@/components/feedback/NothingSaved';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { paths } from '@/config/paths';
import { useKeys } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

export default function KeysScreen(): ReactNode {
  const { t } = useWording();
  const hasKeys = useKeys().length > 0;
  const add = { label: t('keys.add'), onPress: () => router.navigate(paths.newKey) };

  return (
    <Screen title={t('keys.title')} footer={hasKeys && <Button icon="plus" {...add} />}>
      {hasKeys ? (
        <KeysList />
      ) : (
        <NothingSaved
          list="keys"
          icon="key-outline"
          title={t('keys.empty')}
          help={t('keys.emptyHelp')}
          action={add}
        />
      )}
    </Screen>
  );
}
