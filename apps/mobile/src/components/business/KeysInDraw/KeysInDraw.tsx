import { isWin, outcomesInDraw } from '@sorte-perto/domain/checkKeys';
import type { Draw } from '@sorte-perto/domain/draw';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { paths } from '@/config/paths';
import { useKeys } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { keyName } from '@/i18n/outcomeText';

import { OutcomeCard } from '../OutcomeCard';

/** More would bury the prize table. */
const SHOWN_AT_A_TIME = 4;

/** The player's keys that took part in `draw`, winners first. */
export function KeysInDraw({ draw }: { draw: Draw }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const outcomes = outcomesInDraw(useKeys(), draw).sort(
    (a, b) => Number(isWin(b)) - Number(isWin(a)),
  );
  if (outcomes.length === 0) return null;

  return (
    <Section title={t('keys.title')}>
      {outcomes.slice(0, shown).map((outcome) => (
        <OutcomeCard key={outcome.key.id} outcome={outcome} title={keyName(wording, outcome.key)}>
          {isWin(outcome) && (
            <Button
              label={t('wins.see')}
              look="tonal"
              compact
              onPress={() => router.navigate(paths.key(outcome.key.id))}
            />
          )}
        </OutcomeCard>
      ))}
      {shown < outcomes.length && (
        <Button
          label={t('keys.more')}
          look="outlined"
          onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
