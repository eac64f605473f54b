import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Azulejos } from '@/components/cultural/Azulejos';
import { Filigree } from '@/components/cultural/Filigree';
import { Logo } from '@/components/cultural/Logo';
import { Page } from '@/components/layout/Page';
import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWording } from '@/hooks/useWording';
import { radius, space, themedStyles, useTheme } from '@/theme';
import { range } from '@/utils/lists';

export interface StepProps {
  step: number;
  total: number;
  onDone: () => void;
}

interface StepPageProps extends StepProps {
  /** The logo stands in where there is none. */
  icon?: IconName;
  title: string;
  body: string;
  main?: Action;
  other?: Action;
  children?: ReactNode;
}

export function StepPage(props: StepPageProps): ReactNode {
  const { step, total, icon, title, body, main, other, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useWording();
  useAnnouncement(title);
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <Page>
        <LinearGradient colors={[colors.surface, colors.primaryContainer]} style={styles.picture}>
          <Azulejos />
          <View style={styles.medallion}>
            {icon ? <Icon name={icon} size={56} color="primary" /> : <Logo size={76} />}
          </View>
        </LinearGradient>
        <Text variant="title" role="heading" centred>
          {title}
        </Text>
        <Filigree />
        <Text variant="lead" color="onSurfaceVariant" centred>
          {body}
        </Text>
        {children}
      </Page>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.step', { step, total })}
          style={styles.dots}
        >
          {range(total).map((index) => (
            <View key={index} style={[styles.dot, index + 1 === step && styles.dotOn]} />
          ))}
        </View>
        {main && <Button {...main} />}
        {other && <Button look="plain" {...other} />}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors, isTextLarge }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  picture: {
    display: isTextLarge ? 'none' : 'flex',
    flexGrow: 1,
    minHeight: 132,
    maxHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.outlineVariant,
  },
  medallion: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.gold,
    backgroundColor: colors.surface,
  },
  footer: { gap: space.xs, paddingHorizontal: space.page, paddingBottom: space.md },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, paddingVertical: 12 },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outlineVariant },
  dotOn: { width: 24, backgroundColor: colors.primary },
}));
