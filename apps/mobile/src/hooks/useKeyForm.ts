import { zodResolver } from '@hookform/resolvers/zod';
import { losesAWin } from '@sorte-perto/domain/checkKeys';
import { firstOpenDay } from '@sorte-perto/domain/drawSlots';
import type { GameId } from '@sorte-perto/domain/games';
import type { SavedKey } from '@sorte-perto/domain/savedKey';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ConfirmDialogProps } from '@/components/feedback/ConfirmDialog';
import {
  blankForm,
  editedKey,
  formOf,
  hasHistory,
  keyFormSchema,
  newKey,
  withGame,
  type KeyFormValues,
} from '@/services/keys/keyForm';
import { goBack } from '@/utils/navigation';

import { useRuntime } from './useRuntime';
import { useDraws } from './useStored';
import { useThisHour } from './useThisHour';
import { useWording } from './useWording';

interface KeyEditor {
  form: UseFormReturn<KeyFormValues>;
  hasHistory: boolean;
  chooseGame: (game: GameId) => void;
  save: () => void;
  /** Set while the player is being asked about something that would be lost. */
  question: ConfirmDialogProps | null;
}

export function useKeyForm(key?: SavedKey): KeyEditor {
  const { keys, toasts } = useRuntime();
  const { t } = useWording();
  const navigation = useNavigation();
  const draws = useDraws();
  const game = key?.game ?? 'euromillions';
  const firstOpen = firstOpenDay(game, draws, useThisHour());
  const form = useForm({
    resolver: zodResolver(keyFormSchema),
    defaultValues: key ? formOf(key, firstOpen) : blankForm(game),
  });
  const [isSaved, setSaved] = useState(false);
  const [question, ask] = useState<Omit<ConfirmDialogProps, 'onClose'> | null>(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) =>
    ask({
      title: t('keyForm.discardTitle'),
      body: t('keyForm.discardBody'),
      confirm: { label: t('keyForm.discard'), onPress: () => navigation.dispatch(data.action) },
    }),
  );
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);

  function finish(isStored: boolean): void {
    if (isStored) toasts.show({ message: t('keys.saved') });
    setSaved(isStored);
  }

  async function store(values: KeyFormValues): Promise<void> {
    const add = (): Promise<void> => keys.add(newKey(values)).then(finish);
    if (!key) return add();
    const edited = editedKey(key, values, firstOpen);
    const replace = (): Promise<void> => keys.edit(key.id, () => edited).then(finish);
    if (!losesAWin(key, edited, draws)) return replace();
    ask({
      title: t('keyForm.losesWinTitle'),
      body: t('keyForm.losesWinBody'),
      safer: { label: t('keyForm.saveAsNew'), onPress: add },
      confirm: { label: t('keyForm.changeAnyway'), onPress: replace },
    });
  }

  return {
    form,
    question: question && { ...question, onClose: () => ask(null) },
    hasHistory: key !== undefined && hasHistory(key, firstOpen),

    chooseGame(chosen) {
      const values = form.getValues();
      if (chosen !== values.game) form.reset(withGame(values, chosen), { keepDefaultValues: true });
    },

    save() {
      if (isSaved) return;
      // The field with the problem may be out of sight.
      const pointOut = (): void => toasts.show({ message: t('keyForm.incomplete'), isError: true });
      void form.handleSubmit(store, pointOut)();
    },
  };
}
