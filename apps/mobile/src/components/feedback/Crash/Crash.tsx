import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { themedStyles } from '@/theme';

import { EmptyPage } from '../EmptyPage';

export function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useWording();
  return (
    <View style={useStyles().screen}>
      <EmptyPage
        icon="alert-circle-outline"
        title={t('crash.title')}
        help={t('crash.help')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
