import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import type { Point } from '@sorte-perto/domain/distance';
import { useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { SheetTitle } from '@/components/layout/SheetTitle';
import { Button } from '@/components/ui/Button';
import { Hairline } from '@/components/ui/Hairline';
import type { Listing } from '@/hooks/useFinder';
import { useWording } from '@/hooks/useWording';
import { retailerCount } from '@/i18n/retailerText';
import type { Wording } from '@/i18n/wording';
import type { Catalog } from '@/services/catalog/Catalog';
import { radius, space, themedStyles } from '@/theme';

import { RetailerRow } from '../RetailerRow';

import { ListingIntro } from './ListingIntro';

/** Matches are put in order of distance a page at a time, as the player scrolls. */
const PAGE_SIZE = 20;

interface FinderSheetProps {
  catalog: Catalog;
  listing: Listing;
  fix: Point | null;
  height: number;
  onShowAllGames: () => void;
  onClose: () => void;
}

function titleOf(wording: Wording, { kind, rows: { length: count } }: Listing): string {
  if (count === 0) return wording.t('map.noMatches');
  return kind === 'nearest'
    ? wording.t('map.nearestToMe', { count })
    : retailerCount(wording, count);
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

export function FinderSheet(props: FinderSheetProps): ReactNode {
  const { catalog, listing, fix, height, onShowAllGames, onClose } = props;
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const [reached, setReached] = useState({ listing, count: PAGE_SIZE });
  const count = reached.listing === listing ? reached.count : PAGE_SIZE;
  const origin = listing.kind === 'nearest' ? listing.origin : fix;
  const rows = useMemo(
    () =>
      listing.kind === 'search' && fix
        ? catalog.nearest(fix, count, listing.rows)
        : listing.rows.slice(0, count),
    [catalog, listing, fix, count],
  );
  const snapPoints = useMemo(() => [height, '97%'], [height]);

  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
    >
      <SheetTitle title={titleOf(wording, listing)} onClose={onClose} />
      <BottomSheetFlatList
        ref={useScrollReset(listing)}
        testID="finder-list"
        data={rows}
        // By position, so that each keystroke redraws rows instead of mounting new ones.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <RetailerRow catalog={catalog} row={item} origin={origin} />}
        ListHeaderComponent={
          <>
            {listing.game && (
              <Button
                label={t('map.onlySelling', { game: t(`games.${listing.game}`) })}
                icon="filter-variant-remove"
                look="tonal"
                compact
                onPress={onShowAllGames}
              />
            )}
            <ListingIntro catalog={catalog} listing={listing} />
          </>
        }
        ItemSeparatorComponent={Hairline}
        initialNumToRender={6}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={0.5}
        onEndReached={() => setReached({ listing, count: count + PAGE_SIZE })}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

/** A new listing starts from its top. */
function useScrollReset(listing: Listing): Ref<BottomSheetFlatListMethods> {
  const list = useRef<BottomSheetFlatListMethods>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listing]);
  return list;
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  handle: { alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  list: { paddingHorizontal: space.page, paddingBottom: space.md, backgroundColor: colors.surface },
}));
