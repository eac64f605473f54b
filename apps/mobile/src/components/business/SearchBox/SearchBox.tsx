import { startTransition, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox } from '@/components/ui/TextBox';
import { useWording } from '@/hooks/useWording';
import { radius, space, themedStyles, TOUCH_TARGET, useTheme } from '@/theme';

const LONGEST_QUERY = 100;

export interface SearchBoxHandle {
  clear: () => void;
}

interface SearchBoxProps {
  ref: Ref<SearchBoxHandle>;
  onSearch: (query: string) => void;
  onSubmit: (query: string) => void;
}

/** Holds its own text, so a keystroke draws only this box. Results follow in a transition. */
export function SearchBox({ ref, onSearch, onSubmit }: SearchBoxProps): ReactNode {
  const styles = useStyles();
  const { t } = useWording();
  const { isTextLarge } = useTheme();
  const [text, setText] = useState('');
  const change = (typed: string): void => {
    setText(typed);
    startTransition(() => onSearch(typed));
  };
  const clear = (): void => change('');
  useImperativeHandle(ref, () => ({ clear }));

  return (
    <View style={styles.frame}>
      <TextBox
        label={t('map.search')}
        placeholder={t(isTextLarge ? 'map.searchHintShort' : 'map.searchHint')}
        value={text}
        maxLength={LONGEST_QUERY}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={change}
        onSubmitEditing={() => onSubmit(text)}
        style={[styles.box, text !== '' && styles.clearable]}
      />
      <View style={styles.glass}>
        <Icon name="magnify" />
      </View>
      {text !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close-circle" label={t('map.clearSearch')} onPress={clear} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { justifyContent: 'center' },
  box: {
    paddingLeft: 38,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderColor: colors.surface,
  },
  clearable: { paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: 10, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
