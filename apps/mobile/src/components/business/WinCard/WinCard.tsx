import { hasLapsed, isCollected, type Win } from '@sorte-perto/domain/checkKeys';
import type { Day } from '@sorte-perto/domain/days';
import type { Point } from '@sorte-perto/domain/distance';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { Hairline } from '@/components/ui/Hairline';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Remark } from '@/components/ui/Remark';
import { useHandOff } from '@/hooks/useHandOff';
import { useRuntime } from '@/hooks/useRuntime';
import { useWording } from '@/hooks/useWording';
import { keyName, sharedWinText, winFacts } from '@/i18n/outcomeText';
import { isSecondTap } from '@/utils/isSecondTap';

import { OutcomeCard } from '../OutcomeCard';

import { WhereToCollect } from './WhereToCollect';

interface WinCardProps {
  win: Win;
  today: Day;
  fix: Point | null;
}

export function WinCard({ win, today, fix }: WinCardProps): ReactNode {
  const { key, draw, lines, total } = win;
  const wording = useWording();
  const { t, day } = wording;
  const { keys, toasts } = useRuntime();
  const { share } = useHandOff();
  const collected = isCollected(win);
  const lapsed = !collected && hasLapsed(win, today);
  const isInUnwonTier = lines.some(({ tier }) =>
    draw.prizes.some((prize) => prize.tier === tier.id && prize.winners === 0),
  );

  const setCollected = (on: boolean): Promise<boolean> =>
    keys.setCollected(key.id, draw.drawNumber, on);
  async function toggleCollected(): Promise<void> {
    if (isSecondTap() || !(await setCollected(!collected)) || collected) return;
    toasts.show({ message: t('wins.markedCollected'), undo: () => setCollected(false) });
  }

  return (
    <OutcomeCard
      outcome={win}
      title={keyName(wording, key)}
      aside={[key.name && t(`games.${key.game}`), day(win.day, 'short')]
        .filter(Boolean)
        .join(' · ')}
    >
      <Facts facts={winFacts(wording, win)} />
      {isInUnwonTier && <Hint>{t('wins.unwonTier')}</Hint>}
      {lapsed && <Remark tone="warning" icon="calendar-remove" text={t('wins.lapsed')} />}
      {total && !collected && !lapsed && <WhereToCollect euros={total.gross} fix={fix} />}
      <Hairline />
      <ListRow
        role="checkbox"
        title={t('wins.collected')}
        on={collected}
        onPress={toggleCollected}
      />
      <Button
        label={t('common.share')}
        icon="share-variant"
        look="tonal"
        compact
        onPress={() => share(sharedWinText(wording, win))}
      />
    </OutcomeCard>
  );
}
