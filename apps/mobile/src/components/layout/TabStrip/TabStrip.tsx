import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { radius, space, themedStyles } from '@/theme';

const TABS = [
  { route: 'index', icon: 'map-marker-radius' },
  { route: 'areas', icon: 'format-list-bulleted' },
  { route: 'results', icon: 'numeric-7-circle' },
  { route: 'favourites', icon: 'heart' },
  { route: 'settings', icon: 'cog' },
] as const;

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, icon }) => {
        const on = state.routes[state.index]?.name === route;
        const label = t(`tabs.${route}`);
        const color = on ? 'primary' : 'onSurfaceVariant';
        return (
          <Tappable
            key={route}
            role="tab"
            label={label}
            on={on}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, on && styles.pillOn]}>
              <Icon name={icon} size={24} color={color} />
            </View>
            <Text color={color} strong={on} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 6 },
  pill: { paddingHorizontal: 12, paddingVertical: 3, borderRadius: radius.round },
  pillOn: { backgroundColor: colors.primaryContainer },
  // Five labels fit only at this size; the systems' own tab bars do not scale either.
  label: { fontSize: 12, lineHeight: 18 },
}));
