import type { ReactNode } from 'react';

import { Spread } from '@/components/layout/Spread';
import type { Fact } from '@/i18n/drawText';

import { Text } from '../Text';

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  return facts.map(({ label, value }) => (
    <Spread key={label}>
      <Text variant="caps" color="onSurfaceVariant">
        {label}
      </Text>
      <Text strong>{value}</Text>
    </Spread>
  ));
}
