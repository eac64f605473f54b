import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/theme';

interface TappableProps {
  /** What a screen reader says. No control can be made without it. */
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'switch' | 'checkbox' | 'radio';
  /** Selected, checked or switched on, as the role has it. */
  on?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a spoken label, a thumb's room and a sign of being pressed. */
export function Tappable(props: TappableProps): ReactNode {
  const { label, onPress, role = 'button', on, disabled, style, children } = props;
  const press = (): void => {
    if (role === 'switch' || role === 'checkbox') selectionAsync().catch(() => {});
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? on : undefined}
      aria-checked={role === 'tab' ? undefined : on}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.faded]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  faded: { opacity: 0.55 },
});
