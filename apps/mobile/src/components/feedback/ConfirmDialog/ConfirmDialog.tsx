import type { ReactNode } from 'react';

import { Dialog } from '@/components/layout/Dialog';
import { Page } from '@/components/layout/Page';
import { Button, type Action } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';

export interface ConfirmDialogProps {
  title: string;
  body: string;
  confirm: Action;
  /** A way on that destroys nothing. */
  safer?: Action;
  onClose: () => void;
}

/** Asks before anything is destroyed. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, body, confirm, safer, onClose } = props;
  const { t } = useWording();
  const closing = ({ label, onPress }: Action): Action => ({
    label,
    onPress() {
      onClose();
      onPress();
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <Page>
        <Text>{body}</Text>
        {safer && <Button {...closing(safer)} />}
        <Button icon="delete" look={safer ? 'outlined' : 'filled'} {...closing(confirm)} />
        <Button label={t('common.cancel')} look="outlined" onPress={onClose} />
      </Page>
    </Dialog>
  );
}
