import type { ReactNode } from 'react';

import { Dialog } from '@/components/layout/Dialog';
import { Page } from '@/components/layout/Page';
import { Choices, type ChoicesProps } from '@/components/ui/Choices';

type ChoiceDialogProps<Value> = ChoicesProps<Value> & { onClose: () => void };

export function ChoiceDialog<Value>({ onClose, ...choices }: ChoiceDialogProps<Value>): ReactNode {
  const choose = (option: Value): void => {
    onClose();
    choices.onChange(option);
  };
  return (
    <Dialog title={choices.label} onClose={onClose}>
      <Page>
        <Choices {...choices} onChange={choose} />
      </Page>
    </Dialog>
  );
}
