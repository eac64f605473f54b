import { isWin, outcomesInDraw } from '@sorte-perto/domain/checkKeys';
import type { Draw } from '@sorte-perto/domain/draw';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Facts } from '@/components/ui/Facts';
import { Remark, type RemarkProps } from '@/components/ui/Remark';
import { useKeys } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { drawFacts, factText, spokenKey, type Fact } from '@/i18n/drawText';
import { outcomeSummary } from '@/i18n/outcomeText';

import { KeyFigure } from '../KeyFigure';

interface DrawCardProps {
  draw: Draw;
  title: string;
  aside: string;
  moreFacts?: Fact[];
  warning?: string | null;
  /** The screen that a tap opens. */
  path?: string;
}

export function DrawCard({
  draw,
  title,
  aside,
  moreFacts = [],
  warning,
  path,
}: DrawCardProps): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const outcomes = outcomesInDraw(useKeys(), draw);
  const ownOutcome = outcomeSummary(wording, outcomes);
  const facts = [...drawFacts(wording, draw), ...moreFacts];

  const remarks: RemarkProps[] = [];
  if (warning) remarks.push({ tone: 'warning', icon: 'clock-alert-outline', text: warning });
  if (draw.correctedAt)
    remarks.push({ tone: 'warning', icon: 'pencil', text: t('results.corrected') });
  if (draw.prizes.length === 0) {
    remarks.push({ tone: 'neutral', icon: 'timer-sand', text: t('results.prizesPending') });
  }
  if (ownOutcome) {
    remarks.push({
      tone: outcomes.some(isWin) ? 'success' : 'neutral',
      icon: 'key',
      text: ownOutcome,
    });
  }

  const label = [
    title,
    aside,
    spokenKey(wording, draw.game, draw),
    ...facts.map(factText),
    ...remarks.map(({ text }) => text),
  ].join('. ');

  return (
    <Card raised action={path ? { label, onPress: () => router.navigate(path) } : undefined}>
      <CardHeading title={title} aside={aside} leadsOn={Boolean(path)} />
      <KeyFigure game={draw.game} value={draw} />
      <Facts facts={facts} />
      {remarks.map((remark) => (
        <Remark key={remark.icon} {...remark} />
      ))}
    </Card>
  );
}
