import type { ReactNode } from 'react';

import { Dialog } from '@/components/layout/Dialog';
import { Page } from '@/components/layout/Page';
import { Button, type Action } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirm: Action;
  onClose: () => void;
}

/** Asks before anything is destroyed. */
export function ConfirmDialog({ title, body, confirm, onClose }: ConfirmDialogProps): ReactNode {
  const { t } = useWording();
  const proceed = (): void => {
    onClose();
    confirm.onPress();
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <Page>
        <Text>{body}</Text>
        <Button label={confirm.label} icon="delete" onPress={proceed} />
        <Button label={t('common.cancel')} look="outlined" onPress={onClose} />
      </Page>
    </Dialog>
  );
}
