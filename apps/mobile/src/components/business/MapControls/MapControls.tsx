import type { SoldGameId } from '@sorte-perto/domain/games';
import { TERRITORY_IDS } from '@sorte-perto/domain/territory';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceDialog } from '@/components/feedback/ChoiceDialog';
import { Button } from '@/components/ui/Button';
import type { Finder } from '@/hooks/useFinder';
import { useRuntime } from '@/hooks/useRuntime';
import { useWording } from '@/hooks/useWording';
import { viewOfTerritory } from '@/services/map/bounds';
import { space, useTheme } from '@/theme';

/** Points of map that the shortcuts, and the buttons, need around them at normal text size. */
const ROOM_FOR_SHORTCUTS = 170;
const ROOM_FOR_BUTTONS = 110;

interface MapControlsProps {
  finder: Finder;
  soldGames: SoldGameId[];
  /** Of the map above the sheet. */
  height: number;
  isLocating: boolean;
  onNearMe: () => void;
  onNearHere: () => void;
}

function GameFilter({ finder, soldGames }: MapControlsProps): ReactNode {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);
  const { game, setGame } = finder;
  return (
    <>
      <Button
        label={t(game ? `games.${game}` : 'map.gameFilterOff')}
        icon="filter-variant"
        look={game ? 'filled' : 'outlined'}
        compact
        floating
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          label={t('map.gameFilter')}
          options={[null, ...soldGames]}
          nameOf={(option) => t(option ? `games.${option}` : 'map.anyGame')}
          value={game}
          onChange={setGame}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function MapControls(props: MapControlsProps): ReactNode {
  const { finder, soldGames, height, isLocating, onNearMe, onNearHere } = props;
  const { t } = useWording();
  const hasMap = useRuntime().services.MapSurface !== null;
  const { textScale } = useTheme();
  // Between a banner and an open sheet they would hide the little map that is left.
  const room = height / textScale;
  if (finder.listing && room < ROOM_FOR_BUTTONS) return null;

  return (
    <View style={[styles.layer, { height }]}>
      {room >= ROOM_FOR_SHORTCUTS && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.shortcutStrip}
          contentContainerStyle={styles.shortcuts}
        >
          {hasMap &&
            TERRITORY_IDS.map((territory) => (
              <Button
                key={territory}
                label={t(`territories.${territory}`)}
                look="outlined"
                compact
                floating
                onPress={() => finder.setFocus(viewOfTerritory(territory))}
              />
            ))}
          {soldGames.length > 0 && <GameFilter {...props} />}
        </ScrollView>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('map.nearMe')}
          icon="crosshairs-gps"
          floating
          busy={isLocating}
          onPress={onNearMe}
        />
        {hasMap && (
          <Button label={t('map.nearHere')} look="outlined" compact floating onPress={onNearHere} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  shortcutStrip: { flexGrow: 0, flexShrink: 0 },
  shortcuts: { gap: 6, paddingHorizontal: 12, paddingTop: space.md, paddingBottom: space.sm },
  buttons: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: space.sm,
    marginTop: 'auto',
    marginHorizontal: 12,
    // Clear of Google's logo.
    marginBottom: space.xl,
    pointerEvents: 'box-none',
  },
});
