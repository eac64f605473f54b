import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spread } from '@/components/layout/Spread';
import { space } from '@/theme';

import { Hint } from '../Hint';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface CardHeadingProps {
  title: string;
  aside?: string;
  /** The card opens another screen. */
  leadsOn?: boolean;
}

export function CardHeading({ title, aside, leadsOn }: CardHeadingProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Spread>
          <Text variant="heading">{title}</Text>
          {aside ? <Hint>{aside}</Hint> : null}
        </Spread>
      </View>
      {leadsOn && <Icon name="chevron-right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
