import type { Draw } from '@sorte-perto/domain/draw';
import { CANCELLED_MATCH, GAMES } from '@sorte-perto/domain/games';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { spokenSign } from '@/i18n/drawText';
import { space, themedStyles } from '@/theme';

import { Token } from '../KeyFigure';

/** The slip of a game of matches: each fixture with its 1, X and 2. Nothing for other games. */
export function MatchGrid({ draw }: { draw: Draw }): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const shape = GAMES[draw.game].key;
  if (shape.kind !== 'signs') return null;

  const nameOf = (index: number): string => {
    const fixture = draw.matches[index];
    if (index >= draw.numbers.length)
      return [t('keyParts.super14'), fixture].filter(Boolean).join(': ');
    return fixture ? `${index + 1}. ${fixture}` : t('results.match', { number: index + 1 });
  };

  return (
    <Section title={t('results.matches')}>
      <RowGroup>
        {[...draw.numbers, ...draw.extras].map((result, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${nameOf(index)}: ${spokenSign(wording, result)}`}
            style={styles.row}
          >
            <Text variant="small" style={styles.fixture}>
              {nameOf(index)}
              {result === CANCELLED_MATCH && ` (${t('results.cancelled')})`}
            </Text>
            <View style={styles.signs}>
              {shape.signs.map((sign) => (
                <Token
                  key={sign}
                  game={draw.game}
                  shape="sign"
                  text={sign}
                  isMatch={[sign, CANCELLED_MATCH].includes(result) ? undefined : false}
                />
              ))}
            </View>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const useStyles = themedStyles(({ isTextLarge }) => ({
  row: {
    flexDirection: isTextLarge ? 'column' : 'row',
    alignItems: isTextLarge ? 'flex-start' : 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  fixture: { flexGrow: 1 },
  signs: { flexDirection: 'row', gap: space.xs, minWidth: 92 },
}));
