import { firstOpenDay } from '@sorte-perto/domain/drawSlots';
import { stopStandingKey, type SavedKey } from '@sorte-perto/domain/savedKey';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Hint } from '@/components/ui/Hint';
import { useRuntime } from '@/hooks/useRuntime';
import { useDraws } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { keyName, keyTerms } from '@/i18n/outcomeText';
import { goBack } from '@/utils/goBack';

import { KeyFigure } from '../KeyFigure';

/** A key as it is played now, with the ways to end it. */
export function KeyOverview({ savedKey }: { savedKey: SavedKey }): ReactNode {
  const { id, game, play } = savedKey;
  const wording = useWording();
  const { t } = wording;
  const { keys, toasts } = useRuntime();
  const draws = useDraws();
  const [isAsking, setAsking] = useState(false);

  async function stop(): Promise<void> {
    const day = firstOpenDay(game, draws, new Date());
    if (!(await keys.edit(id, (key) => stopStandingKey(key, day)))) return;
    toasts.show({
      message: t('keys.stopDone'),
      undo: () => keys.edit(id, (key) => ({ ...key, play })),
    });
  }

  async function remove(): Promise<void> {
    goBack();
    if (await keys.remove(id)) toasts.show({ message: t('keys.removed') });
  }

  return (
    <Card raised>
      <CardHeading title={keyName(wording, savedKey)} />
      <Hint>{keyTerms(wording, savedKey)}</Hint>
      <KeyFigure game={game} value={play} />
      {play.until === null && <Button label={t('keys.stop')} look="tonal" compact onPress={stop} />}
      <Button
        label={t('keys.remove')}
        icon="delete-outline"
        look="plain"
        compact
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('keys.removeTitle')}
          body={t('keys.removeBody')}
          confirm={{ label: t('common.remove'), onPress: remove }}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
