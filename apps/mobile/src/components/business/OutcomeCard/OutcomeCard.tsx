import type { Outcome } from '@sorte-perto/domain/checkKeys';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';

import { KeyFigure } from '../KeyFigure';
import { OutcomeLine } from '../OutcomeLine';

interface OutcomeCardProps {
  outcome: Outcome;
  title: string;
  aside?: string;
  children?: ReactNode;
}

/** One key in one draw, with its matches marked. */
export function OutcomeCard({ outcome, title, aside, children }: OutcomeCardProps): ReactNode {
  return (
    <Card raised={outcome.state === 'won'}>
      <CardHeading title={title} aside={aside} />
      <KeyFigure game={outcome.key.game} value={outcome.play} drawn={outcome.draw} />
      <OutcomeLine outcome={outcome} />
      {children}
    </Card>
  );
}
