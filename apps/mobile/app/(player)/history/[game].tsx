import { isGameId } from '@sorte-perto/domain/games';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DrawCard } from '@/components/business/DrawCard';
import { NotDownloaded } from '@/components/feedback/NotDownloaded';
import { NotFound } from '@/components/feedback/NotFound';
import { LongList } from '@/components/layout/LongList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { paths } from '@/config/paths';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useDraws } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

const PAGE_SIZE = 20;

export default function HistoryScreen(): ReactNode {
  const { game } = useLocalSearchParams();
  const { t, day } = useWording();
  const draws = useDraws().filter((draw) => draw.game === game);
  const [pages, setPages] = useState(1);
  const refreshControl = usePullToRefresh();
  if (!isGameId(game)) return <NotFound />;
  const shown = draws.slice(0, pages * PAGE_SIZE);

  return (
    <Screen title={t(`games.${game}`)}>
      {draws.length > 0 ? (
        <LongList
          of="cards"
          data={shown}
          keyExtractor={(draw) => draw.id}
          refreshControl={refreshControl}
          renderItem={({ item }) => (
            <DrawCard
              draw={item}
              title={day(item.drawDate, 'short')}
              aside={item.drawNumber}
              path={paths.draw(item.id)}
            />
          )}
          ListFooterComponent={
            <>
              <Hint>{t('results.history', { shown: shown.length, total: draws.length })}</Hint>
              {shown.length < draws.length && (
                <Button
                  label={t('results.older')}
                  look="outlined"
                  onPress={() => setPages(pages + 1)}
                />
              )}
            </>
          }
        />
      ) : (
        <NotDownloaded title={t('sync.drawsMissing')} />
      )}
    </Screen>
  );
}
