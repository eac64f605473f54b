import { TERRITORY_IDS, territoryOfDistrict } from '@sorte-perto/domain/territory';
import type { ReactNode } from 'react';

import { AreaRow } from '@/components/business/AreaRow';
import { RetailersMissing } from '@/components/business/RetailersMissing';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { paths } from '@/config/paths';
import { useCatalog } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

export default function AreasScreen(): ReactNode {
  const { t } = useWording();
  const catalog = useCatalog();
  if (!catalog) return <RetailersMissing isTab title={t('location.browse')} />;

  return (
    <Screen isTab title={t('location.browse')}>
      <Page>
        {TERRITORY_IDS.map((territory) => (
          <Section key={territory} title={t(`territories.${territory}`)}>
            <RowGroup>
              {catalog.districts
                .filter(({ code }) => territoryOfDistrict(code) === territory)
                .map((district) => (
                  <AreaRow
                    key={district.code}
                    area={district}
                    path={paths.district(district.code)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
