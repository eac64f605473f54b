import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AreaRow } from '@/components/business/AreaRow';
import { RetailersMissing } from '@/components/business/RetailersMissing';
import { NotFound } from '@/components/feedback/NotFound';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { paths } from '@/config/paths';
import { useCatalog } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

export default function DistrictScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { t } = useWording();
  const catalog = useCatalog();
  if (!catalog) return <RetailersMissing title={t('tabs.areas')} />;
  const district = catalog.district(code);
  if (!district) return <NotFound />;

  return (
    <Screen title={district.name}>
      <Page>
        <Section title={t('areas.municipalities')}>
          <RowGroup>
            {catalog.municipalities
              .filter(({ districtCode }) => districtCode === code)
              .map((area) => (
                <AreaRow key={area.code} area={area} path={paths.municipality(area.code)} />
              ))}
          </RowGroup>
        </Section>
      </Page>
    </Screen>
  );
}
