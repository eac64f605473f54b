import { useDeferredValue, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DataBanners } from '@/components/feedback/DataBanners';
import { space, themedStyles } from '@/theme';

import { Masthead } from './Masthead';
import type { ScreenProps } from './Screen.types';

/** The frame of every screen: masthead, banners, content and footer, clear of the keyboard. */
export function Screen({ banner, footer, children, ...masthead }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // The tap that opens a screen draws only its frame; the content follows between frames.
  const isOpen = useDeferredValue(true, false);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Masthead {...masthead} />
      <ScrollView
        style={styles.banners}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <DataBanners />
        {banner}
      </ScrollView>
      <View role="main" style={[styles.content, !masthead.isTab && { marginBottom: bottom }]}>
        {isOpen && children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // With very large text, banners scroll rather than take the whole screen.
  banners: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    paddingHorizontal: space.page,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.background,
  },
}));
