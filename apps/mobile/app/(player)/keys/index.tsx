import { winsToCollect, type KeyReport, type Win } from '@sorte-perto/domain/checkKeys';
import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { SavedKeyCard } from '@/components/business/SavedKeyCard';
import { WinCard } from '@/components/business/WinCard';
import { NothingSaved } from '@/components/feedback/NothingSaved';
import { LongList } from '@/components/layout/LongList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { paths } from '@/config/paths';
import { useFix } from '@/hooks/useFix';
import { useKeyReports } from '@/hooks/useKeyReports';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useWording } from '@/hooks/useWording';

export default function KeysScreen(): ReactNode {
  const { t } = useWording();
  const { reports, today } = useKeyReports();
  const wins = useMemo(() => winsToCollect(reports, today), [reports, today]);
  const fix = useFix();
  const refreshControl = usePullToRefresh();
  const add = { label: t('keys.add'), onPress: () => router.navigate(paths.newKey) };

  if (reports.length === 0) {
    return (
      <Screen title={t('keys.title')}>
        <NothingSaved
          list="keys"
          icon="key-outline"
          title={t('keys.empty')}
          help={t('keys.emptyHelp')}
          action={add}
        />
      </Screen>
    );
  }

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
    <Screen title={t('keys.title')} footer={<Button icon="plus" {...add} />}>
      <LongList
        of="cards"
        data={[...wins, ...reports]}
        keyExtractor={(item) => ('draw' in item ? `${item.key.id} ${item.draw.id}` : item.key.id)}
        getItemType={(item) => ('draw' in item ? 'win' : 'key')}
        renderItem={renderItem}
        refreshControl={refreshControl}
        ListHeaderComponent={<Hint>{t('results.officialOnly')}</Hint>}
      />
    </Screen>
  );
}
