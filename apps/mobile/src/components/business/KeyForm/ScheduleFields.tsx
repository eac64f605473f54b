import { GAMES, type GameId } from '@sorte-perto/domain/games';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useWording } from '@/hooks/useWording';
import type { KeyFormValues } from '@/services/keys/keyForm';
import { withItem } from '@/utils/lists';

import { DayField } from './DayField';

function WeekdaysField({ game }: { game: GameId }): ReactNode {
  const { t, weekday } = useWording();
  const { field, fieldState } = useController<KeyFormValues, 'weekdays'>({ name: 'weekdays' });
  const { value: chosen, onChange } = field;
  return (
    <Field
      label={t('keyForm.weekdays')}
      problem={fieldState.invalid ? t('keyForm.problems.weekdays') : undefined}
    >
      <RowGroup>
        {GAMES[game].calendar.weekdays.map((day) => (
          <ListRow
            key={day}
            role="checkbox"
            title={weekday(day)}
            on={chosen.includes(day)}
            onPress={() => onChange(withItem(chosen, day, !chosen.includes(day)))}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

/** When a key is played: in one draw, or every week from a draw on. */
export function ScheduleFields({ game }: { game: GameId }): ReactNode {
  const { t } = useWording();
  const { value, onChange } = useController<KeyFormValues, 'repeat'>({ name: 'repeat' }).field;
  return (
    <>
      <Field label={t('keyForm.repeat')}>
        <Choices
          label={t('keyForm.repeat')}
          options={['once', 'standing'] as const}
          nameOf={(option) => t(`keyForm.${option}`)}
          {...{ value, onChange }}
        />
      </Field>
      {value === 'standing' && <WeekdaysField game={game} />}
      <DayField game={game} label={t(value === 'once' ? 'keyForm.drawDay' : 'keyForm.fromDay')} />
    </>
  );
}

/** For a standing key with draws behind it, which stay as played unless the player reaches back. */
export function ChangeFields({ game }: { game: GameId }): ReactNode {
  const { t } = useWording();
  return (
    <>
      <DayField game={game} label={t('keyForm.changeDay')} />
      <WeekdaysField game={game} />
    </>
  );
}
