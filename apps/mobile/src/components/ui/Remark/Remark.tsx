import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles, type ColorRole } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface RemarkProps {
  tone: 'neutral' | 'warning' | 'success' | 'error';
  icon: IconName;
  text: string;
}

const INK: Record<RemarkProps['tone'], ColorRole> = {
  neutral: 'onSurfaceVariant',
  warning: 'onWarningContainer',
  success: 'onSuccessContainer',
  error: 'error',
};

/** A state, told by icon and words as well as colour. */
export function Remark({ tone, icon, text }: RemarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.remark, styles[tone]]} role={tone === 'error' ? 'alert' : undefined}>
      <Icon name={icon} size={20} color={INK[tone]} />
      <Text variant="small" color={INK[tone]} strong>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  remark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  neutral: { backgroundColor: colors.surfaceVariant },
  warning: { backgroundColor: colors.warningContainer },
  success: { backgroundColor: colors.successContainer },
  error: { paddingHorizontal: 0, paddingVertical: 0 },
}));
