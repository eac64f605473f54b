import type { ReactNode, RefAttributes } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { space } from '@/theme';

export const PAGE_PADDING = { paddingHorizontal: space.page, paddingVertical: space.lg };

type PageProps = Pick<ScrollViewProps, 'children' | 'refreshControl'> & RefAttributes<ScrollView>;

/** A scrolling column of cards. */
export function Page(props: PageProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ column: { ...PAGE_PADDING, flexGrow: 1, gap: space.md } });
