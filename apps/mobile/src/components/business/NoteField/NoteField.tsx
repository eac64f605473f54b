import { NOTE_LIMIT } from '@sorte-perto/domain/player';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Spread } from '@/components/layout/Spread';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { TextBox } from '@/components/ui/TextBox';
import type { FavouriteEditor } from '@/hooks/useFavouriteEditor';
import { useWording } from '@/hooks/useWording';

export function NoteField({ favourite }: { favourite: FavouriteEditor }): ReactNode {
  const { t } = useWording();
  const finish = (): void => {
    Keyboard.dismiss();
    favourite.finishNote();
  };
  return (
    <Section title={t('retailer.note')}>
      <TextBox
        multiline
        label={t('retailer.note')}
        placeholder={t('retailer.noteHelp')}
        maxLength={NOTE_LIMIT}
        value={favourite.note}
        onChangeText={favourite.typeNote}
      />
      <Spread>
        <Hint>{`${favourite.note.length}/${NOTE_LIMIT}`}</Hint>
        {favourite.isEditing && <Button label={t('retailer.saveNote')} compact onPress={finish} />}
      </Spread>
    </Section>
  );
}
