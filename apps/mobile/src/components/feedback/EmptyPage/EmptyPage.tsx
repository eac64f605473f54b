import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space, themedStyles } from '@/theme';

interface EmptyPageProps {
  icon: IconName;
  title: string;
  help: string;
  action?: Action;
}

/** Stands where content is missing, and says what to do next. */
export function EmptyPage({ icon, title, help, action }: EmptyPageProps): ReactNode {
  const styles = useStyles();
  return (
    <Page>
      <View style={styles.middle}>
        <View style={styles.disc}>
          <Icon name={icon} size={44} color="onPrimaryContainer" />
        </View>
        <Text variant="heading" role="heading" aria-level={2} centred>
          {title}
        </Text>
        <Text color="onSurfaceVariant" centred>
          {help}
        </Text>
        {action && <Button {...action} />}
      </View>
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.primaryContainer,
  },
}));
