import type { Retailer } from '@sorte-perto/domain/retailer';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NoteField } from '@/components/business/NoteField';
import { RetailerActions } from '@/components/business/RetailerActions';
import { RetailerCard } from '@/components/business/RetailerCard';
import { RetailersMissing } from '@/components/business/RetailersMissing';
import { RetailerSpot } from '@/components/business/RetailerSpot';
import { NotFound } from '@/components/feedback/NotFound';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { useEndAboveKeyboard } from '@/hooks/useEndAboveKeyboard';
import { useFavouriteEditor } from '@/hooks/useFavouriteEditor';
import { useFix } from '@/hooks/useFix';
import { useCatalog } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

function ActionsAndNote({ retailer }: { retailer: Retailer }): ReactNode {
  const favourite = useFavouriteEditor(retailer);
  return (
    <>
      <RetailerActions retailer={retailer} favourite={favourite} />
      <NoteField favourite={favourite} />
    </>
  );
}

export default function RetailerScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useWording();
  const catalog = useCatalog();
  const fix = useFix();
  const page = useEndAboveKeyboard();
  if (!catalog) return <RetailersMissing title={t('retailer.title')} />;
  const retailer = catalog.retailer(id);
  if (!retailer) return <NotFound title={t('retailer.unknown')} help={t('retailer.unknownHelp')} />;

  return (
    <Screen title={t('retailer.title')}>
      <Page key={id} ref={page}>
        <RetailerSpot retailer={retailer} />
        <RetailerCard catalog={catalog} retailer={retailer} fix={fix} />
        <ActionsAndNote retailer={retailer} />
      </Page>
    </Screen>
  );
}
