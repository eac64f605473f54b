import { overdueDrawDay } from '@sorte-perto/domain/calendar';
import type { Draw } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Hint } from '@/components/ui/Hint';
import { paths } from '@/config/paths';
import { useWording } from '@/hooks/useWording';
import { nextDrawFacts } from '@/i18n/drawText';

import { DrawCard } from '../DrawCard';

interface LatestResultProps {
  game: GameId;
  draw: Draw | undefined;
  now: Date;
}

export function LatestResult({ game, draw, now }: LatestResultProps): ReactNode {
  const wording = useWording();
  const { t, day } = wording;
  const { calendar } = GAMES[game];

  if (!draw) {
    return (
      <Card>
        <CardHeading title={t(`games.${game}`)} />
        <Hint>
          {calendar.kind === 'suspended'
            ? t('results.suspended', { year: calendar.since.slice(0, 4) })
            : t('sync.drawsMissing')}
        </Hint>
      </Card>
    );
  }

  const overdue = overdueDrawDay(game, draw.drawDate, now);
  return (
    <DrawCard
      draw={draw}
      title={t(`games.${game}`)}
      aside={day(draw.drawDate, 'short')}
      moreFacts={nextDrawFacts(wording, draw)}
      warning={overdue && t('results.outstanding', { day: day(overdue, 'dayAndMonth') })}
      path={paths.history(game)}
    />
  );
}
