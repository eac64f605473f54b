import type { IconName } from '../Icon';

export interface ListRowProps {
  title: string;
  detail?: string;
  value?: string | null;
  icon?: IconName;
  /** A shop or a town: a bold name, a pale tile and its distance in red. */
  isPlace?: boolean;
  role?: 'button' | 'switch' | 'checkbox' | 'radio';
  on?: boolean;
  disabled?: boolean;
  onPress: () => void;
}
