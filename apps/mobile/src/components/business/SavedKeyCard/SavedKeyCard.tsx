import type { KeyReport } from '@sorte-perto/domain/checkKeys';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Hint } from '@/components/ui/Hint';
import { Remark } from '@/components/ui/Remark';
import { paths } from '@/config/paths';
import { useWording } from '@/hooks/useWording';
import { spokenKey } from '@/i18n/drawText';
import { datedOutcomeText, keyName, keyTerms } from '@/i18n/outcomeText';

import { KeyFigure } from '../KeyFigure';
import { OutcomeLine } from '../OutcomeLine';

/** A key with its last draw, its next one, and any results that are missing before them. */
export function SavedKeyCard({ report }: { report: KeyReport }): ReactNode {
  const { key, outcomes, missesExtraDraw } = report;
  const wording = useWording();
  const last = outcomes.find(({ state }) => state !== 'notDrawn');
  const next = outcomes.find(({ state }) => state === 'notDrawn');
  const shown = [last, next].filter((outcome) => outcome !== undefined);
  const gaps = outcomes.filter((each) => each !== last && each.state === 'notDownloaded');
  const count = gaps.length + Number(missesExtraDraw);
  const missing = count > 0 && wording.t('keys.missingResults', { count });
  const name = keyName(wording, key);
  const terms = keyTerms(wording, key);
  const label = [name, terms, spokenKey(wording, key.game, key.play)]
    .concat(
      shown.map((outcome) => datedOutcomeText(wording, outcome)),
      missing || [],
    )
    .join('. ');

  return (
    <Card raised action={{ label, onPress: () => router.navigate(paths.key(key.id)) }}>
      <CardHeading title={name} leadsOn />
      <Hint>{terms}</Hint>
      <KeyFigure
        game={key.game}
        value={key.play}
        drawn={last?.play === key.play ? last.draw : null}
      />
      {shown.map((outcome) => (
        <OutcomeLine key={outcome.state} outcome={outcome} dated />
      ))}
      {missing && <Remark tone="warning" icon="cloud-download-outline" text={missing} />}
    </Card>
  );
}
