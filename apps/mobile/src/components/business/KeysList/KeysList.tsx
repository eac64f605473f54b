import { winsToCollect, type KeyReport, type Win } from '@sorte-perto/domain/checkKeys';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { LongList } from '@/components/layout/LongList';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useFix } from '@/hooks/useFix';
import { useKeyReports } from '@/hooks/useKeyReports';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useWording } from '@/hooks/useWording';

import { SavedKeyCard } from '../SavedKeyCard';
import { WinCard } from '../WinCard';

/** The wins still to collect, then every key. */
export function KeysList(): ReactNode {
  const { t } = useWording();
  const { reports, today } = useKeyReports();
  const wins = useMemo(() => winsToCollect(reports, today), [reports, today]);
  const fix = useFix();

  function renderItem({ item }: { item: Win | KeyReport }): ReactElement {
    const card =
      'draw' in item ? (
        <WinCard win={item} today={today} fix={fix} />
      ) : (
        <SavedKeyCard report={item} />
      );
    if (item === wins[0]) return <Section title={t('keys.toCollect')}>{card}</Section>;
    return item === reports[0] ? <Section title={t('keys.all')}>{card}</Section> : card;
  }

  return (
    <LongList
      of="cards"
      data={[...wins, ...reports]}
      keyExtractor={(item) => ('draw' in item ? `${item.key.id} ${item.draw.id}` : item.key.id)}
      getItemType={(item) => ('draw' in item ? 'win' : 'key')}
      renderItem={renderItem}
      refreshControl={usePullToRefresh()}
      ListHeaderComponent={<Hint>{t('results.officialOnly')}</Hint>}
    />
  );
}
