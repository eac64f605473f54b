import type { ColorRole } from '@/theme';

import type { IconName } from '../Icon';

export interface Action {
  label: string;
  onPress: () => void;
}

export type ButtonLook = 'filled' | 'tonal' | 'outlined' | 'plain' | 'onBrand';

export interface ButtonProps extends Action {
  look?: ButtonLook;
  /** For a plain button on a coloured ground. */
  ink?: ColorRole;
  icon?: IconName;
  compact?: boolean;
  /** Over the map. */
  floating?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}
