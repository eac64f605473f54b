import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Hairline } from '@/components/ui/Hairline';
import { space } from '@/theme';

import { PAGE_PADDING } from '../Page';

/** Otherwise a row added on top would stay out of view. */
const FOLLOW_THE_TOP = { disabled: true };

const CardGap = (): ReactNode => <View style={styles.gap} />;

interface LongListProps<Item> extends FlashListProps<Item> {
  of: 'rows' | 'cards';
}

export function LongList<Item>({ of, ...rest }: LongListProps<Item>): ReactNode {
  return (
    <FlashList
      contentContainerStyle={of === 'rows' ? styles.rows : PAGE_PADDING}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      ItemSeparatorComponent={of === 'rows' ? Hairline : CardGap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  rows: { ...PAGE_PADDING, paddingVertical: space.sm },
  gap: { height: space.md },
  header: { gap: space.md, paddingBottom: space.sm },
  footer: { gap: space.md, paddingTop: space.md },
});
