import { zodResolver } from '@hookform/resolvers/zod';
import { lisbonDay } from '@sorte-perto/domain/days';
import { firstOpenDay } from '@sorte-perto/domain/drawSlots';
import type { GameId } from '@sorte-perto/domain/games';
import type { SavedKey } from '@sorte-perto/domain/savedKey';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  blankForm,
  editedKey,
  formOf,
  hasHistory,
  keyFormSchema,
  newKey,
  type KeyCalendar,
  type KeyFormValues,
} from '@/services/keys/keyForm';
import { goBack } from '@/utils/goBack';

import { useRuntime } from './useRuntime';
import { useDraws } from './useStored';
import { useThisHour } from './useThisHour';
import { useWording } from './useWording';

interface KeyEditor {
  form: UseFormReturn<KeyFormValues>;
  hasHistory: boolean;
  chooseGame: (game: GameId) => void;
  save: () => void;
  /** Set while the player is being asked whether to leave unsaved changes. */
  leaving: { confirm: () => void; cancel: () => void } | null;
}

export function useKeyForm(key?: SavedKey): KeyEditor {
  const { keys, toasts } = useRuntime();
  const { t } = useWording();
  const navigation = useNavigation();
  const draws = useDraws();
  const now = useThisHour();
  const calendar: KeyCalendar = {
    today: lisbonDay(now),
    firstOpenDay: (game) => firstOpenDay(game, draws, now),
  };
  const form = useForm({
    resolver: zodResolver(keyFormSchema),
    defaultValues: key ? formOf(key) : blankForm('euromillions', calendar),
  });
  const [isSaved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<KeyEditor['leaving']>(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) =>
    setLeaving({ confirm: () => navigation.dispatch(data.action), cancel: () => setLeaving(null) }),
  );
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  async function store(values: KeyFormValues): Promise<void> {
    const isStored = await (key
      ? keys.edit(key.id, (current) => editedKey(current, values, calendar))
      : keys.add(newKey(values)));
    if (isStored) toasts.show({ message: t('keys.saved') });
    setSaved(isStored);
  }

  return {
    form,
    leaving,
    hasHistory: key !== undefined && hasHistory(key, calendar),

    chooseGame(game) {
      const { name, groupSize, game: current } = form.getValues();
      if (game !== current) form.reset({ ...blankForm(game, calendar), name, groupSize });
    },

    save() {
      if (isSaved) return;
      // The field with the problem may be out of sight.
      const pointOut = (): void => toasts.show({ message: t('keyForm.incomplete'), isError: true });
      void form.handleSubmit(store, pointOut)();
    },
  };
}
