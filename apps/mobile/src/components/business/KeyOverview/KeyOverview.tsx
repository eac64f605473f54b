import type { KeyReport } from '@sorte-perto/domain/checkKeys';
import { firstOpenDay } from '@sorte-perto/domain/drawSlots';
import { resumeStandingKey, stopStandingKey } from '@sorte-perto/domain/savedKey';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { Hint } from '@/components/ui/Hint';
import { Remark } from '@/components/ui/Remark';
import { useRuntime } from '@/hooks/useRuntime';
import { useDraws } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';
import { keyName, keyTerms } from '@/i18n/outcomeText';
import { goBack } from '@/utils/navigation';

import { KeyFigure } from '../KeyFigure';

/** A key as it is played now, with the ways to end it. */
export function KeyOverview({ report }: { report: KeyReport }): ReactNode {
  const savedKey = report.key;
  const { id, game, play } = savedKey;
  const wording = useWording();
  const { t } = wording;
  const { keys, toasts } = useRuntime();
  const draws = useDraws();
  const [isAsking, setAsking] = useState(false);

  const isPlaying = play.until === null;

  async function stopOrResume(): Promise<void> {
    const change = isPlaying ? stopStandingKey : resumeStandingKey;
    const day = firstOpenDay(game, draws, new Date());
    if (!(await keys.edit(id, (key) => change(key, day)))) return;
    toasts.show({ message: t(isPlaying ? 'keys.stopDone' : 'keys.saved') });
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
      {report.missesExtraDraw && (
        <Remark tone="warning" icon="cloud-download-outline" text={t('keys.extraDrawMissing')} />
      )}
      {play.weekdays && (
        <Button
          label={t(isPlaying ? 'keys.stop' : 'keys.resume')}
          look="tonal"
          compact
          onPress={stopOrResume}
        />
      )}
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
