import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

export function PinCallout({ name }: { name: string }): ReactNode {
  return (
    <View style={useStyles().callout}>
      <Text variant="small" strong>
        {name}
      </Text>
      <Icon name="chevron-right" color="primary" />
    </View>
  );
}

const useStyles = themedStyles(({ colors, isTextLarge }) => ({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // A native callout without a width shrinks to its marker's.
    width: isTextLarge ? 260 : 210,
    minHeight: TOUCH_TARGET,
    padding: space.sm,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
