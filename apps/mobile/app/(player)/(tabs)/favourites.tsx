import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FavouriteCard } from '@/components/business/FavouriteCard';
import { NothingSaved } from '@/components/feedback/NothingSaved';
import { LongList } from '@/components/layout/LongList';
import { Screen } from '@/components/layout/Screen';
import { paths } from '@/config/paths';
import { useFix } from '@/hooks/useFix';
import { useFavourites } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

export default function FavouritesScreen(): ReactNode {
  const { t } = useWording();
  const favourites = useFavourites();
  const fix = useFix();
  return (
    <Screen isTab title={t('tabs.favourites')}>
      {favourites.length > 0 ? (
        <LongList
          of="cards"
          data={favourites}
          keyExtractor={(favourite) => favourite.retailerId}
          renderItem={({ item }) => <FavouriteCard favourite={item} fix={fix} />}
        />
      ) : (
        <NothingSaved
          list="favourites"
          icon="heart-outline"
          title={t('favourites.empty')}
          help={t('favourites.emptyHelp')}
          action={{ label: t('common.goToMap'), onPress: () => router.navigate(paths.map) }}
        />
      )}
    </Screen>
  );
}
