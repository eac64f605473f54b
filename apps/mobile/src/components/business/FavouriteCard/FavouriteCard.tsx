import type { Point } from '@sorte-perto/domain/distance';
import type { Favourite } from '@sorte-perto/domain/player';
import { router } from 'expo-router';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Spread } from '@/components/layout/Spread';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { Remark } from '@/components/ui/Remark';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { paths } from '@/config/paths';
import { useRemoveFavourite } from '@/hooks/useRemoveFavourite';
import { useCatalog } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { distanceTo } from '@/i18n/retailerText';
import { radius, space, themedStyles } from '@/theme';
import { isSecondTap } from '@/utils/isSecondTap';

interface FavouriteCardProps {
  favourite: Favourite;
  fix: Point | null;
}

export function FavouriteCard({ favourite, fix }: FavouriteCardProps): ReactNode {
  const { retailerId, name, locality, note } = favourite;
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const remove = useRemoveFavourite();
  const catalog = useCatalog();
  const retailer = catalog?.retailer(retailerId);
  const place = [retailer?.address, locality].filter(Boolean).join(' · ');
  const swipe = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  // The list reuses this card for another favourite, and an open swipe would go with it.
  useLayoutEffect(() => {
    swipe.current?.reset();
    isSwiping.current = false;
  }, [retailerId]);

  return (
    <Swipeable
      ref={swipe}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => remove(favourite)}
      renderRightActions={() => (
        <View style={styles.bin}>
          <Icon name="delete" size={28} color="onBrand" />
        </View>
      )}
    >
      <Card>
        <Tappable
          label={[name, place, note].filter(Boolean).join(', ')}
          onPress={() => isSwiping.current || router.navigate(paths.retailer(retailerId))}
          style={styles.summary}
        >
          <View style={styles.nameLine}>
            <Text variant="lead" strong>
              {name}
            </Text>
            {retailer && <Icon name="chevron-right" />}
          </View>
          <Hint>{place}</Hint>
          {note !== '' && <Text style={styles.note}>{note}</Text>}
        </Tappable>
        <Spread>
          {/* Without a catalog nothing is known about the shop, least of all that it has gone. */}
          {catalog && !retailer ? (
            <Remark tone="warning" icon="store-off" text={t('favourites.noLongerListed')} />
          ) : (
            <Text color="primary" strong>
              {retailer && fix && distanceTo(wording, retailer, fix)}
            </Text>
          )}
          <Button
            label={t('common.remove')}
            icon="delete-outline"
            look="plain"
            compact
            onPress={() => isSecondTap() || remove(favourite)}
          />
        </Spread>
      </Card>
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { gap: space.xs },
  nameLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { marginTop: space.xs, paddingLeft: 12, borderLeftWidth: 3, borderColor: colors.gold },
  bin: {
    width: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.brand,
  },
}));
