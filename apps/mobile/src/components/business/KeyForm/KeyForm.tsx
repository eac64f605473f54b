import { GAMES } from '@sorte-perto/domain/games';
import { KEY_GAMES, KEY_LIMITS, type SavedKey } from '@sorte-perto/domain/savedKey';
import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { useKeyForm } from '@/hooks/useKeyForm';
import { useWording } from '@/hooks/useWording';

import { BallGrid } from './BallGrid';
import { DayField } from './DayField';
import { FormText } from './FormText';
import { ChangeFields, ScheduleFields } from './ScheduleFields';

/** The screen that adds a key, or edits `savedKey`. */
export function KeyForm({ savedKey }: { savedKey?: SavedKey }): ReactNode {
  const { t } = useWording();
  const { form, hasHistory, chooseGame, save, question } = useKeyForm(savedKey);
  const game = useWatch({ control: form.control, name: 'game' });
  const shape = GAMES[game].key;

  return (
    <Screen
      title={t(savedKey ? 'keyForm.editTitle' : 'keyForm.newTitle')}
      footer={
        <Button label={t('keyForm.save')} busy={form.formState.isSubmitting} onPress={save} />
      }
    >
      <FormProvider {...form}>
        <Page>
          {!savedKey && (
            <Section title={t('keyForm.game')}>
              <Choices
                label={t('keyForm.game')}
                options={KEY_GAMES}
                nameOf={(option) => t(`games.${option}`)}
                value={game}
                onChange={chooseGame}
              />
            </Section>
          )}
          {shape.kind === 'balls' ? (
            <>
              {hasHistory ? <ChangeFields game={game} /> : <ScheduleFields game={game} />}
              <BallGrid game={game} shape={shape} part="numbers" />
              <BallGrid game={game} shape={shape} part="extras" />
            </>
          ) : (
            <>
              <FormText
                name="code"
                label={t('keyParts.code')}
                help={t('keyForm.codeHelp')}
                problem={t('keyForm.problems.code')}
                autoCapitalize="characters"
              />
              <DayField game={game} label={t('keyForm.boughtDay')} />
            </>
          )}
          <FormText name="name" label={t('keyForm.name')} maxLength={KEY_LIMITS.nameLength} />
          <FormText
            name="groupSize"
            label={t('keyForm.groupSize')}
            problem={t('keyForm.problems.groupSize', { most: KEY_LIMITS.groupSize })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </Page>
      </FormProvider>
      {question && <ConfirmDialog {...question} />}
    </Screen>
  );
}
