import type { Draw, PrizeTier } from '@sorte-perto/domain/draw';
import type { GameId } from '@sorte-perto/domain/games';
import { afterStampDuty } from '@sorte-perto/domain/payout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spread } from '@/components/layout/Spread';
import { Hint } from '@/components/ui/Hint';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { prizeAmount, tierName } from '@/i18n/drawText';

function PrizeRow({ game, prize }: { game: GameId; prize: PrizeTier }): ReactNode {
  const wording = useWording();
  const { t, count, euros } = wording;
  const { winners, winnersPortugal, amount } = prize;
  const isWon = winners > 0;
  const net = afterStampDuty(amount);
  return (
    <View accessible style={styles.row}>
      <Spread>
        <Text>{tierName(wording, game, prize.tier)}</Text>
        <Text strong={isWon} color={isWon ? 'onSurface' : 'onSurfaceVariant'}>
          {prizeAmount(wording, prize)}
        </Text>
      </Spread>
      {isWon && net !== amount && <Hint>{t('results.afterDuty', { amount: euros(net) })}</Hint>}
      {isWon && (
        <Hint>
          {winnersPortugal === undefined
            ? t('results.winners', { all: count(winners) })
            : t('results.winnersByCountry', {
                all: count(winners),
                portugal: count(winnersPortugal),
              })}
        </Hint>
      )}
    </View>
  );
}

export function PrizeTable({ draw }: { draw: Draw }): ReactNode {
  const { t } = useWording();
  const isPublished = draw.prizes.length > 0;
  return (
    <Section title={t('results.prizes')}>
      {isPublished && (
        <RowGroup>
          {draw.prizes.map((prize) => (
            <PrizeRow key={prize.tier} game={draw.game} prize={prize} />
          ))}
        </RowGroup>
      )}
      <Hint>{t(isPublished ? 'results.dutyNote' : 'results.prizesPendingHelp')}</Hint>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, paddingVertical: 12 } });
