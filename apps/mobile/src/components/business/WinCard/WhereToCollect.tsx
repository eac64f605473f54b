import type { Point } from '@sorte-perto/domain/distance';
import { payoutPlace } from '@sorte-perto/domain/payout';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Hairline } from '@/components/ui/Hairline';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocator } from '@/hooks/useLocator';
import { useCatalog } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { isFarFromPortugal } from '@/services/map/bounds';

import { LocationBanner } from '../LocationBanner';
import { RetailerRow } from '../RetailerRow';

function NearestRetailer({ fix }: { fix: Point | null }): ReactNode {
  const { t } = useWording();
  const catalog = useCatalog();
  const locator = useLocator();
  if (!catalog?.rows.length) return null;

  if (!fix || isFarFromPortugal(fix)) {
    return (
      <>
        <LocationBanner locator={locator} />
        <Button
          label={t('wins.findNearest')}
          icon="crosshairs-gps"
          look="outlined"
          compact
          busy={locator.isBusy}
          onPress={locator.locate}
        />
      </>
    );
  }
  return (
    <Section title={t('wins.nearest')}>
      <RetailerRow catalog={catalog} row={catalog.nearest(fix, 1)[0]!} origin={fix} />
    </Section>
  );
}

export function WhereToCollect({ euros, fix }: { euros: number; fix: Point | null }): ReactNode {
  const { t } = useWording();
  const place = payoutPlace(euros);
  return (
    <>
      <Hairline />
      <Text>{t(`wins.where.${place}`)}</Text>
      {place !== 'gamesDepartment' && <NearestRetailer fix={fix} />}
    </>
  );
}
