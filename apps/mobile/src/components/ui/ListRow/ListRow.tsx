import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles, useTheme } from '@/theme';

import { Hint } from '../Hint';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

import type { ListRowProps } from './ListRow.types';
import { RowMark } from './RowMark';

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, value, icon, isPlace, role = 'button', on, disabled, onPress } = props;
  const styles = useStyles();
  const { isTextLarge } = useTheme();
  return (
    <Tappable
      label={[title, detail, value].filter(Boolean).join(', ')}
      {...{ role, on, disabled, onPress }}
      style={styles.row}
    >
      {icon && !isTextLarge && (
        <View style={[styles.tile, isPlace && styles.placeTile]}>
          <Icon name={icon} size={20} color={isPlace ? 'onPrimaryContainer' : 'onBrand'} />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.titles}>
          <Text strong={isPlace}>{title}</Text>
          {detail ? <Hint>{detail}</Hint> : null}
        </View>
        {value ? (
          <Text
            variant={isPlace ? 'body' : 'small'}
            color={isPlace ? 'primary' : 'onSurfaceVariant'}
            strong={isPlace}
            style={styles.value}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {!(isPlace && value) && <RowMark role={role} on={on} />}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors, isTextLarge }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10 },
  tile: { padding: 6, borderRadius: radius.control, backgroundColor: colors.brand },
  placeTile: { padding: 9, backgroundColor: colors.primaryContainer },
  words: isTextLarge
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: isTextLarge ? {} : { flex: 1 },
  value: { flexShrink: 0 },
}));
