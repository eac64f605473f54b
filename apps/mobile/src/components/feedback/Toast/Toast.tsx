import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRuntime } from '@/hooks/useRuntime';
import { useWording } from '@/hooks/useWording';
import { radius, space, themedStyles } from '@/theme';

const GLANCE_MS = 4000;
/** Long enough for a slow reader to read it and reach Undo. */
const DECIDE_MS = 10_000;
/** Above the tab bar, or a screen's footer. */
const LIFT = 84;

export function Toast(): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const { toasts } = useRuntime();
  const { toast } = useStore(toasts.store);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toasts.dismiss, toast.undo || toast.isError ? DECIDE_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  const undo = (): void => {
    toasts.dismiss();
    toast?.undo?.();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      {toast && (
        <View role="status" style={[styles.toast, { marginBottom: bottom + LIFT }]}>
          <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color="inverseOnSurface" />
          <Text variant="small" color="inverseOnSurface" style={styles.message}>
            {toast.message}
          </Text>
          {toast.undo && <Button label={t('common.undo')} look="tonal" compact onPress={undo} />}
          {toast.isError && (
            <IconButton
              icon="close"
              color="inverseOnSurface"
              label={t('common.close')}
              onPress={toasts.dismiss}
            />
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, isTextLarge }) => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    minHeight: 52,
    marginHorizontal: space.page,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexGrow: 1, flexBasis: isTextLarge ? '80%' : '40%' },
}));
