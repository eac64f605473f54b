import type { Preferences } from '@sorte-perto/domain/player';
import { useState, type ReactNode } from 'react';

import { ChoiceDialog } from '@/components/feedback/ChoiceDialog';
import type { ChoicesProps } from '@/components/ui/Choices';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRuntime } from '@/hooks/useRuntime';
import { usePreference } from '@/hooks/useStored';

interface PreferenceRowProps<Name extends keyof Preferences> extends Omit<
  ChoicesProps<Preferences[Name]>,
  'value' | 'onChange'
> {
  name: Name;
  icon: IconName;
}

export function PreferenceRow<Name extends keyof Preferences>(
  props: PreferenceRowProps<Name>,
): ReactNode {
  const { name, icon, ...choices } = props;
  const { preferences } = useRuntime();
  const value = usePreference(name);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={choices.label}
        value={choices.nameOf(value)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          {...choices}
          value={value}
          onChange={(chosen) => preferences.set({ [name]: chosen })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
