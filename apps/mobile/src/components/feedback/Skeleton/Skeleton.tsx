import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PAGE_PADDING } from '@/components/layout/Page';
import { Card } from '@/components/ui/Card';
import { useWording } from '@/hooks/useWording';
import { radius, space, themedStyles } from '@/theme';
import { range } from '@/utils/lists';

export function Skeleton(): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {range(4).map((index) => (
        <Card key={index}>
          <View style={[styles.bar, styles.short]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { ...PAGE_PADDING, gap: space.md },
  bar: { height: 24, borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  short: { width: '50%' },
}));
