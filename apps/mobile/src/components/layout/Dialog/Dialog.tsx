import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, themedStyles } from '@/theme';

import { SheetTitle } from '../SheetTitle';

interface DialogProps {
  title: string;
  /** For a long list, which needs a height to fill. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen from its lower edge, within a thumb's reach, for as long as it is rendered. */
export function Dialog({ title, tall, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.panel, tall && styles.tall, { paddingBottom: bottom }]}>
          <SheetTitle title={title} onClose={onClose} />
          {children}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    maxHeight: '90%',
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  tall: { height: '70%' },
}));
