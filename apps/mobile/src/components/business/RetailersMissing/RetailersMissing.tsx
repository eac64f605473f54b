import type { ReactNode } from 'react';

import { NotDownloaded } from '@/components/feedback/NotDownloaded';
import { Screen } from '@/components/layout/Screen';
import { useWording } from '@/hooks/useWording';

/** Any screen of the finder while the phone has no retailer data. */
export function RetailersMissing(props: { title: string; isTab?: boolean }): ReactNode {
  const { t } = useWording();
  return (
    <Screen {...props}>
      <NotDownloaded title={t('sync.retailersMissing')} />
    </Screen>
  );
}
