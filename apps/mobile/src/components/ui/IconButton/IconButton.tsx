import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme';

import type { Action } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorRole;
}

export function IconButton({ icon, color, ...action }: IconButtonProps): ReactNode {
  return (
    <Tappable {...action} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
