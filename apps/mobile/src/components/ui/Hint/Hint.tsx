import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from '../Text';

/** Small, quiet text beside the thing that it explains. */
export function Hint({ children }: PropsWithChildren): ReactNode {
  return (
    <Text variant="small" color="onSurfaceVariant">
      {children}
    </Text>
  );
}
