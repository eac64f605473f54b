import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { ListOrMap } from '@/components/business/ListOrMap';
import { RetailersMissing } from '@/components/business/RetailersMissing';
import { EmptyPage } from '@/components/feedback/EmptyPage';
import { NotFound } from '@/components/feedback/NotFound';
import { Screen } from '@/components/layout/Screen';
import { paths } from '@/config/paths';
import { useCatalog } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

export default function MunicipalityScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { t } = useWording();
  const catalog = useCatalog();
  const rows = useMemo(() => catalog?.inMunicipality(code) ?? [], [catalog, code]);
  if (!catalog) return <RetailersMissing title={t('tabs.areas')} />;
  const municipality = catalog.municipality(code);
  if (!municipality) return <NotFound />;
  const { name, districtCode } = municipality;

  return (
    <Screen title={name}>
      {rows.length > 0 ? (
        <ListOrMap key={code} catalog={catalog} rows={rows} />
      ) : (
        <EmptyPage
          icon="store-off-outline"
          title={t('areas.empty')}
          help={t('areas.emptyHelp')}
          action={{
            label: t('areas.seeDistrict', { district: catalog.district(districtCode)?.name }),
            onPress: () => router.dismissTo(paths.district(districtCode)),
          }}
        />
      )}
    </Screen>
  );
}
