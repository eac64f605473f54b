import type { DrawnKey } from '@sorte-perto/domain/draw';
import { GAMES, type GameId } from '@sorte-perto/domain/games';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWording } from '@/hooks/useWording';
import { keyText, spokenKey } from '@/i18n/drawText';
import { space } from '@/theme';

import { Token, type TokenShape } from './Token';

const SHAPES = { balls: 'ball', code: 'stub', digits: 'digit', signs: 'sign' } as const;

interface KeyFigureProps {
  game: GameId;
  value: DrawnKey;
  /** For a player's key: the draw against which its matches are marked. */
  drawn?: DrawnKey | null;
}

/** A key in its game's own look. A screen reader hears it as one sentence. */
export function KeyFigure({ game, value, drawn }: KeyFigureProps): ReactNode {
  const wording = useWording();
  const shape = GAMES[game].key;
  const matched = drawn && {
    numbers: value.numbers.filter((number) => drawn.numbers.includes(number)),
    extras: value.extras.filter((extra) => drawn.extras.includes(extra)),
  };
  const spokenMatches = matched && spokenKey(wording, game, matched);
  const label = [
    spokenKey(wording, game, value),
    ...(spokenMatches ? [wording.t('keyParts.matched'), spokenMatches] : []),
  ].join('. ');

  const tokens = (part: keyof DrawnKey, tokenShape: TokenShape): ReactNode =>
    value[part].map((item, index) => (
      <Token
        key={index}
        game={game}
        shape={tokenShape}
        text={keyText(game, { numbers: [item], extras: [] })}
        isMatch={matched?.[part].includes(item)}
      />
    ));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.key, shape.kind === 'signs' && styles.tight]}
    >
      {tokens('numbers', SHAPES[shape.kind])}
      {shape.kind === 'balls' && (
        <View style={styles.key}>{tokens('extras', shape.extraKind)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: space.xs,
    rowGap: space.sm,
  },
  tight: { columnGap: 2 },
});
