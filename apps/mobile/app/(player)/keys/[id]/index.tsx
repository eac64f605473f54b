import { isWin } from '@sorte-perto/domain/checkKeys';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { KeyOverview } from '@/components/business/KeyOverview';
import { OutcomeCard } from '@/components/business/OutcomeCard';
import { WinCard } from '@/components/business/WinCard';
import { NotFound } from '@/components/feedback/NotFound';
import { LongList } from '@/components/layout/LongList';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { paths } from '@/config/paths';
import { useFix } from '@/hooks/useFix';
import { useKeyReports } from '@/hooks/useKeyReports';
import { useWording } from '@/hooks/useWording';

export default function KeyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, day } = useWording();
  const { reports, today } = useKeyReports(id);
  const fix = useFix();
  const [report] = reports;
  if (!report) return <NotFound />;
  const edit = (): void => router.navigate(paths.editKey(id));

  return (
    <Screen
      title={t('keys.one')}
      action={<Button label={t('keys.edit')} icon="pencil" look="onBrand" compact onPress={edit} />}
    >
      <LongList
        of="cards"
        data={report.outcomes}
        keyExtractor={(outcome) => outcome.draw?.id ?? outcome.day}
        getItemType={(outcome) => outcome.state}
        renderItem={({ item }) =>
          isWin(item) ? (
            <WinCard win={item} today={today} fix={fix} />
          ) : (
            <OutcomeCard
              outcome={item}
              title={day(item.day, 'short')}
              aside={item.draw?.drawNumber}
            />
          )
        }
        ListHeaderComponent={
          <>
            <KeyOverview report={report} />
            <Section title={t('keys.draws')}>
              <Hint>{t('results.officialOnly')}</Hint>
            </Section>
          </>
        }
        ListFooterComponent={<Hint>{t('keys.tooOld')}</Hint>}
      />
    </Screen>
  );
}
