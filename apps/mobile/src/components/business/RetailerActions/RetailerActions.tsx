import { diallablePhone } from '@sorte-perto/domain/phone';
import type { Retailer } from '@sorte-perto/domain/retailer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { FavouriteEditor } from '@/hooks/useFavouriteEditor';
import { useHandOff } from '@/hooks/useHandOff';
import { useWording } from '@/hooks/useWording';
import { sharedRetailerText } from '@/i18n/retailerText';
import { radius, space, themedStyles } from '@/theme';

function Tile({ icon, on, ...action }: Action & { icon: IconName; on?: boolean }): ReactNode {
  const styles = useStyles();
  const ink = on ? 'onPrimary' : 'onPrimaryContainer';
  return (
    <Tappable
      {...action}
      role={on === undefined ? 'button' : 'switch'}
      on={on}
      style={[styles.tile, on && styles.tileOn]}
    >
      <Icon name={icon} color={ink} />
      <Text variant="small" color={ink} strong>
        {action.label}
      </Text>
    </Tappable>
  );
}

interface RetailerActionsProps {
  retailer: Retailer;
  favourite: FavouriteEditor;
}

export function RetailerActions({ retailer, favourite }: RetailerActionsProps): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const handOff = useHandOff();
  const phone = diallablePhone(retailer.phone);
  const isExact = retailer.precision === 'exact';

  return (
    <>
      {!isExact && (
        <Button
          label={t('retailer.directionsByAddress')}
          icon="sign-direction"
          onPress={() => handOff.directionsToAddress(retailer)}
        />
      )}
      <Button
        label={t('retailer.directions')}
        icon="directions"
        look={isExact ? 'filled' : 'outlined'}
        onPress={() => handOff.directionsToPin(retailer)}
      />
      <View style={styles.tiles}>
        {phone && (
          <Tile icon="phone" label={t('retailer.call')} onPress={() => handOff.call(phone)} />
        )}
        <Tile
          icon="share-variant"
          label={t('common.share')}
          onPress={() => handOff.share(sharedRetailerText(wording, retailer))}
        />
        <Tile
          icon={favourite.isFavourite ? 'heart' : 'heart-outline'}
          label={t('retailer.favourite')}
          on={favourite.isFavourite}
          onPress={favourite.toggle}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 80 * textScale,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
  tileOn: { backgroundColor: colors.primary },
}));
