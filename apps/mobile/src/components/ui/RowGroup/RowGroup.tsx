import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { Hairline } from '../Hairline';

/** Rows in one card, with a hairline between each two. */
export function RowGroup({ children, ...rest }: ViewProps): ReactNode {
  return (
    <View style={useStyles().group} {...rest}>
      {Children.map(
        children,
        (row, index) =>
          row && (
            <>
              {index > 0 && <Hairline />}
              {row}
            </>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, isTextLarge }) => ({
  group: {
    paddingHorizontal: isTextLarge ? space.sm : space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
