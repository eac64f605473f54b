import { drawDayFrom } from '@sorte-perto/domain/calendar';
import type { Day } from '@sorte-perto/domain/days';
import type { GameId } from '@sorte-perto/domain/games';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Dialog } from '@/components/layout/Dialog';
import { LongList } from '@/components/layout/LongList';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDraws } from '@/hooks/useStored';
import { useThisHour } from '@/hooks/useThisHour';
import { useWording } from '@/hooks/useWording';
import { daysOnOffer } from '@/services/keys/daysOnOffer';
import { isCodeGame, type KeyFormValues } from '@/services/keys/keyForm';

export function DayField({ game, label }: { game: GameId; label: string }): ReactNode {
  const { t, day } = useWording();
  const draws = useDraws();
  const now = useThisHour();
  const { field, fieldState } = useController<KeyFormValues, 'day'>({ name: 'day' });
  const { value, onChange } = field;
  const [isOpen, setOpen] = useState(false);
  const { all, likeliest } = useMemo(() => daysOnOffer(game, draws, now), [game, draws, now]);
  const atHand = [...new Set([...likeliest, value])].filter(Boolean).sort();
  const filedUnder = value && isCodeGame(game) && drawDayFrom(game, value);

  const option = (item: Day): ReactElement => (
    <ListRow
      key={item}
      role="radio"
      title={day(item, 'full')}
      on={item === value}
      onPress={() => {
        onChange(item);
        setOpen(false);
      }}
    />
  );

  return (
    <Field
      label={label}
      help={filedUnder ? t('keyForm.boughtHelp', { day: day(filedUnder, 'date') }) : undefined}
      problem={fieldState.invalid ? t('keyForm.problems.day') : undefined}
    >
      <RowGroup>
        {atHand.map(option)}
        <ListRow title={t('keyForm.otherDay')} onPress={() => setOpen(true)} />
      </RowGroup>
      {isOpen && (
        <Dialog tall title={label} onClose={() => setOpen(false)}>
          <LongList
            of="rows"
            data={all}
            initialScrollIndex={all.findIndex((each) => likeliest.includes(each))}
            renderItem={({ item }) => option(item)}
          />
        </Dialog>
      )}
    </Field>
  );
}
