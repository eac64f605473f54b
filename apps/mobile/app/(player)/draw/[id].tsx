import { lisbonDay } from '@sorte-perto/domain/days';
import { lastClaimDay } from '@sorte-perto/domain/payout';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DrawCard } from '@/components/business/DrawCard';
import { KeysInDraw } from '@/components/business/KeysInDraw';
import { MatchGrid } from '@/components/business/MatchGrid';
import { PrizeTable } from '@/components/business/PrizeTable';
import { NotDownloaded } from '@/components/feedback/NotDownloaded';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { useHandOff } from '@/hooks/useHandOff';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useDraws } from '@/hooks/useStored';
import { useThisHour } from '@/hooks/useThisHour';
import { useWording } from '@/hooks/useWording';
import { drawTitle, sharedDrawText } from '@/i18n/drawText';

export default function DrawScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const wording = useWording();
  const { t, day } = wording;
  const draw = useDraws().find((stored) => stored.id === id);
  const today = lisbonDay(useThisHour());
  const handOff = useHandOff();
  const refreshControl = usePullToRefresh();

  if (!draw) {
    return (
      <Screen title={t('tabs.results')}>
        <NotDownloaded title={t('results.drawMissing')} help={t('results.drawMissingHelp')} />
      </Screen>
    );
  }

  const lastDay = lastClaimDay(draw.drawDate);
  const share = (): void => handOff.share(sharedDrawText(wording, draw));
  return (
    <Screen
      title={t(`games.${draw.game}`)}
      action={
        <Button
          label={t('common.share')}
          icon="share-variant"
          look="onBrand"
          compact
          onPress={share}
        />
      }
    >
      <Page refreshControl={refreshControl}>
        <DrawCard
          draw={draw}
          title={drawTitle(wording, draw)}
          aside={day(draw.drawDate, 'full')}
          warning={lastDay < today ? t('wins.lapsed') : null}
          moreFacts={[{ label: t('results.claimBy'), value: day(lastDay, 'date') }]}
        />
        <KeysInDraw draw={draw} />
        <MatchGrid draw={draw} />
        <PrizeTable draw={draw} />
        <Hint>{t('results.officialOnly')}</Hint>
      </Page>
    </Screen>
  );
}
