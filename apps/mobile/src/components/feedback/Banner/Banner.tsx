import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PAVING_DEPTH } from '@/components/cultural/PavingEdge';
import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { space, themedStyles, useTheme } from '@/theme';

const INK = 'onWarningContainer';

interface BannerProps {
  icon: IconName;
  text: string;
  actions?: Action[];
  onDismiss?: () => void;
}

/** Amber, because red is the brand. It never blocks the screen beneath. */
export function Banner({ icon, text, actions, onDismiss }: BannerProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { isTextLarge } = useTheme();
  return (
    <View role="alert" style={styles.banner}>
      <View style={styles.line}>
        {!isTextLarge && <Icon name={icon} color={INK} />}
        <Text variant="small" color={INK} strong style={styles.text}>
          {text}
        </Text>
        {onDismiss && (
          <IconButton icon="close" color={INK} label={t('common.close')} onPress={onDismiss} />
        )}
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} look="outlined" ink={INK} compact {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingTop: PAVING_DEPTH + space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.warningContainer,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
