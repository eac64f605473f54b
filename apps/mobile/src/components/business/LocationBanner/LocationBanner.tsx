import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { paths } from '@/config/paths';
import { useHandOff } from '@/hooks/useHandOff';
import type { Locator } from '@/hooks/useLocator';
import { useWording } from '@/hooks/useWording';
import { goToTab } from '@/utils/navigation';

export function LocationBanner({ locator: { problem, dismiss } }: { locator: Locator }): ReactNode {
  const { t } = useWording();
  const { openSettings } = useHandOff();
  if (!problem) return null;
  const browse = { label: t('location.browse'), onPress: () => goToTab(paths.areas) };
  const settings = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <Banner
      icon={problem === 'farAway' ? 'earth' : 'map-marker-off'}
      text={t(`location.${problem}`)}
      actions={problem === 'notAllowed' ? [settings, browse] : [browse]}
      onDismiss={dismiss}
    />
  );
}
