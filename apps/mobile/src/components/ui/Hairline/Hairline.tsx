import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/theme';

export function Hairline(): ReactNode {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.outlineVariant, opacity: 0.7 },
}));
