import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Hairline } from '@/components/ui/Hairline';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { paths } from '@/config/paths';
import type { Listing } from '@/hooks/useFinder';
import { useWording } from '@/hooks/useWording';
import type { Catalog } from '@/services/catalog/Catalog';
import { isApproximate } from '@/services/location/locate';

/** What stands above the retailers: how distances were measured, or matching municipalities. */
export function ListingIntro({
  catalog,
  listing,
}: {
  catalog: Catalog;
  listing: Listing;
}): ReactNode {
  const { t } = useWording();
  if (listing.kind === 'nearest') {
    if (!('takenAt' in listing.origin)) return <Hint>{t('map.fromCentre')}</Hint>;
    return isApproximate(listing.origin) && <Hint>{t('map.approximateFix')}</Hint>;
  }
  const { municipalities, rows } = listing;
  if (municipalities.length + rows.length === 0) return <Hint>{t('map.noMatchesHelp')}</Hint>;
  return municipalities.map(({ code, name, districtCode }, index) => (
    <Fragment key={index}>
      <ListRow
        isPlace
        icon="town-hall"
        title={name}
        detail={t('map.municipalityIn', { district: catalog.district(districtCode)?.name })}
        onPress={() => router.navigate(paths.municipality(code))}
      />
      <Hairline />
    </Fragment>
  ));
}
