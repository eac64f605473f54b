import type { Point } from '@sorte-perto/domain/distance';
import type { Bounds } from '@sorte-perto/domain/territory';
import { router } from 'expo-router';
import { startTransition, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FinderSheet, restingHeight } from '@/components/business/FinderSheet';
import { LocationBanner } from '@/components/business/LocationBanner';
import { MapControls } from '@/components/business/MapControls';
import { RetailerMap } from '@/components/business/RetailerMap';
import { RetailersMissing } from '@/components/business/RetailersMissing';
import { SearchBox, type SearchBoxHandle } from '@/components/business/SearchBox';
import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { paths } from '@/config/paths';
import { useFinder } from '@/hooks/useFinder';
import { useFix } from '@/hooks/useFix';
import { useLocator } from '@/hooks/useLocator';
import { usePreparedCatalog } from '@/hooks/usePreparedCatalog';
import { useSize } from '@/hooks/useSize';
import { useWording } from '@/hooks/useWording';
import type { Catalog } from '@/services/catalog/Catalog';
import { centreOf } from '@/services/map/bounds';
import { useTheme } from '@/theme';

function Finder({ catalog }: { catalog: Catalog }): ReactNode {
  const { t } = useWording();
  const [query, setQuery] = useState('');
  const finder = useFinder(catalog, query);
  const { listing, rows, focus } = finder;
  const fix = useFix();
  const locator = useLocator();
  const searchBox = useRef<SearchBoxHandle>(null);
  const view = useRef(focus);
  const rememberView = useCallback((bounds: Bounds) => void (view.current = bounds), []);
  const [{ height }, onLayout] = useSize();
  const sheetHeight = restingHeight(listing, height, useTheme().textScale);

  function listNearest(origin: Point | null): void {
    Keyboard.dismiss();
    searchBox.current?.clear();
    startTransition(() => finder.showNearest(origin));
  }

  const seeResults = { label: t('map.seeResults'), onPress: () => router.navigate(paths.results) };
  return (
    <Screen
      isTab
      title={t('appName')}
      search={<SearchBox ref={searchBox} onSearch={setQuery} onSubmit={finder.frameMatches} />}
      banner={
        <>
          {catalog.rows.length === 0 && (
            <Banner icon="store-clock" text={t('map.noRetailersYet')} actions={[seeResults]} />
          )}
          <LocationBanner locator={locator} />
        </>
      }
    >
      <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
        <RetailerMap
          {...{ catalog, rows, focus, fix }}
          bottomInset={sheetHeight}
          onFocus={finder.setFocus}
          onViewChange={rememberView}
        />
        <MapControls
          finder={finder}
          soldGames={catalog.soldGames}
          height={height - sheetHeight}
          isLocating={locator.isBusy}
          onNearMe={() => locator.locate().then((found) => found && listNearest(found))}
          onNearHere={() => listNearest(centreOf(view.current))}
        />
        {listing && sheetHeight > 0 && (
          <FinderSheet
            {...{ catalog, listing, fix }}
            height={sheetHeight}
            onClose={() => listNearest(null)}
            onShowAllGames={() => finder.setGame(null)}
          />
        )}
      </View>
    </Screen>
  );
}

export default function MapScreen(): ReactNode {
  const { t } = useWording();
  const catalog = usePreparedCatalog();
  return catalog ? <Finder catalog={catalog} /> : <RetailersMissing isTab title={t('appName')} />;
}
