import { ballText } from '@sorte-perto/domain/draw';
import type { BallsShape, GameId } from '@sorte-perto/domain/games';
import { KEY_LIMITS } from '@sorte-perto/domain/savedKey';
import { memo, useCallback, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { KeyFormValues } from '@/services/keys/keyForm';
import { radius, space, themedStyles, TOUCH_TARGET, useTheme } from '@/theme';
import { range, withItem } from '@/utils/lists';

/** Empty cells that fill the last line, so that its boxes are as wide as the others. */
const FILLERS = range(12);

interface BoxProps {
  ball: number;
  game: GameId;
  kind: 'numbers' | BallsShape['extraKind'];
  isMarked: boolean;
  onMark: (ball: string, isMarked: boolean) => void;
}

/** A marked box turns into a ball, so shape tells as well as colour. */
const Box = memo(function Box({ ball, game, kind, isMarked, onMark }: BoxProps): ReactNode {
  const styles = useStyles();
  const { colors, gameColors } = useTheme();
  const { t } = useWording();
  const backgroundColor = kind === 'numbers' ? gameColors[game] : colors.star;
  const markedInk = kind === 'numbers' ? 'onBrand' : 'onStar';
  return (
    <Tappable
      role="checkbox"
      label={t(`keyForm.cell.${kind}`, { ball })}
      on={isMarked}
      onPress={() => onMark(ballText(ball), !isMarked)}
      style={[styles.cell, styles.box, isMarked && [styles.marked, { backgroundColor }]]}
    >
      <Text variant="lead" color={isMarked ? markedInk : 'onSurface'} strong={isMarked}>
        {ball}
      </Text>
    </Tappable>
  );
});

interface BallGridProps {
  game: GameId;
  shape: BallsShape;
  part: 'numbers' | 'extras';
}

/** One panel of the paper slip. */
export function BallGrid({ game, shape, part }: BallGridProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { getValues } = useFormContext<KeyFormValues>();
  const { field, fieldState } = useController<KeyFormValues, typeof part>({ name: part });
  const { value: marked, onChange } = field;
  const { count: least, highest } = shape[part];
  const kind = part === 'numbers' ? part : shape.extraKind;
  const mark = useCallback(
    (ball: string, isMarked: boolean) => onChange(withItem(getValues(part), ball, isMarked)),
    [getValues, onChange, part],
  );
  const problem =
    marked.length < least
      ? t('keyForm.problems.tooFew', { least, marked: marked.length })
      : t('keyForm.problems.tooMany', { most: KEY_LIMITS.markedNumbers });

  return (
    <Field
      label={t(`keyParts.${kind}`)}
      help={t('keyForm.markHelp', { least, marked: marked.length })}
      problem={fieldState.invalid ? problem : undefined}
    >
      <View style={styles.grid}>
        {range(highest).map((index) => (
          <Box
            key={index}
            ball={index + 1}
            game={game}
            kind={kind}
            isMarked={marked.includes(ballText(index + 1))}
            onMark={mark}
          />
        ))}
        {FILLERS.map((index) => (
          <View key={index} style={styles.cell} />
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => {
  const side = TOUCH_TARGET + 16 * (textScale - 1);
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
    cell: { flexGrow: 1, flexBasis: side },
    box: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: side + 2,
      marginBottom: 3,
      borderWidth: 1,
      borderRadius: space.xs,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    marked: { borderRadius: radius.round },
  };
});
