import { drawDayFrom, historyStart } from '@sorte-perto/domain/calendar';
import { addDays, daysBetween, lisbonDay, type Day } from '@sorte-perto/domain/days';
import type { Draw } from '@sorte-perto/domain/draw';
import { drawSlots } from '@sorte-perto/domain/drawSlots';
import type { GameId } from '@sorte-perto/domain/games';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Dialog } from '@/components/layout/Dialog';
import { LongList } from '@/components/layout/LongList';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useDraws } from '@/hooks/useStored';
import { useThisHour } from '@/hooks/useThisHour';
import { useWording } from '@/hooks/useWording';
import { isCodeGame, type KeyFormValues } from '@/services/keys/keyForm';
import { range } from '@/utils/lists';

/** Newest first. A code can be bought on any day; other keys belong to draws. */
function daysOnOffer(game: GameId, draws: Draw[], now: Date): Day[] {
  if (!isCodeGame(game)) return [...new Set(drawSlots(game, draws, now).map((slot) => slot.day))];
  const tomorrow = addDays(lisbonDay(now), 1);
  return range(daysBetween(historyStart(now), tomorrow)).map((ago) => addDays(tomorrow, -ago));
}

export function DayField({ game, label }: { game: GameId; label: string }): ReactNode {
  const { t, day } = useWording();
  const draws = useDraws();
  const now = useThisHour();
  const { value, onChange } = useController<KeyFormValues, 'day'>({ name: 'day' }).field;
  const [days, setDays] = useState<Day[] | null>(null);
  const filedUnder = isCodeGame(game) && drawDayFrom(game, value);
  const choose = (chosen: Day): void => {
    onChange(chosen);
    setDays(null);
  };

  return (
    <Field
      label={label}
      help={filedUnder ? t('keyForm.boughtHelp', { day: day(filedUnder, 'date') }) : undefined}
    >
      <RowGroup>
        <ListRow
          icon="calendar"
          title={day(value, 'full')}
          onPress={() => setDays(daysOnOffer(game, draws, now))}
        />
      </RowGroup>
      {days && (
        <Dialog tall title={label} onClose={() => setDays(null)}>
          <LongList
            of="rows"
            data={days}
            initialScrollIndex={Math.max(0, days.indexOf(value) - 2)}
            renderItem={({ item }) => (
              <ListRow
                role="radio"
                title={day(item, 'full')}
                on={item === value}
                onPress={() => choose(item)}
              />
            )}
          />
        </Dialog>
      )}
    </Field>
  );
}
