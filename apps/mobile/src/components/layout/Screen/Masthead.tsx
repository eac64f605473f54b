import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Azulejos } from '@/components/cultural/Azulejos';
import { PavingEdge } from '@/components/cultural/PavingEdge';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { space, themedStyles, TOUCH_TARGET } from '@/theme';
import { goBack } from '@/utils/navigation';

import { Spread } from '../Spread';

import type { MastheadProps } from './Screen.types';

export function Masthead({ title, isTab, action, search }: MastheadProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={styles.masthead}>
      <Azulejos />
      <View style={[styles.content, { marginTop: top }]}>
        <View style={styles.titleLine}>
          {!isTab && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-left"
                color="onBrand"
                label={t('common.back')}
                onPress={goBack}
              />
            </View>
          )}
          <View style={styles.title}>
            <Spread>
              <Text variant="heading" color="onBrand" role="heading">
                {title}
              </Text>
              {action}
            </Spread>
          </View>
        </View>
        {search}
      </View>
      <PavingEdge />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  masthead: { zIndex: 1, backgroundColor: colors.brand },
  content: { gap: space.xs, paddingHorizontal: space.page, paddingVertical: 12 },
  titleLine: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  back: { marginLeft: -12 },
  title: { flex: 1 },
}));
