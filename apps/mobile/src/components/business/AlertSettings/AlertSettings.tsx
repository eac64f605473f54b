import { GAME_IDS } from '@sorte-perto/domain/games';
import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { ListRow } from '@/components/ui/ListRow';
import { Remark } from '@/components/ui/Remark';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useHandOff } from '@/hooks/useHandOff';
import { useRuntime } from '@/hooks/useRuntime';
import { usePreference } from '@/hooks/useStored';
import { useWording } from '@/hooks/useWording';

type SwitchProps = Omit<ComponentProps<typeof ListRow>, 'title'>;

export function AlertSettings(): ReactNode {
  const { t } = useWording();
  const { alerts, subscription, preferences } = useRuntime();
  const { openSettings } = useHandOff();
  const permission = useStore(alerts.permission.store);
  const notifyGames = usePreference('notifyGames');
  const reminder = usePreference('drawNightReminder');
  const isDenied = permission === 'denied';

  /** Shows as on only while it can work. After "Not now", switching on asks first. */
  const alertSwitch = (isChosen: boolean, choose: (on: boolean) => unknown): SwitchProps => {
    const on = isChosen && permission === 'granted';
    const onPress = async (): Promise<void> => {
      if (permission === 'granted' || (await alerts.permission.request())) choose(!on);
    };
    return { role: 'switch', on, disabled: isDenied, onPress };
  };

  return (
    <Section title={t('settings.alerts')}>
      {isDenied && (
        <>
          <Remark tone="warning" icon="bell-off" text={t('settings.alertsDenied')} />
          <Button label={t('common.openSettings')} look="outlined" compact onPress={openSettings} />
        </>
      )}
      <RowGroup>
        {GAME_IDS.map((game) => (
          <ListRow
            key={game}
            icon="bell"
            title={t(`games.${game}`)}
            {...alertSwitch(notifyGames.includes(game), (on) => subscription.setGame(game, on))}
          />
        ))}
        <ListRow
          icon="alarm"
          title={t('settings.reminder')}
          detail={t('settings.reminderHelp')}
          {...alertSwitch(reminder, (on) => preferences.set({ drawNightReminder: on }))}
        />
      </RowGroup>
      <Hint>{t('settings.alertsTiming')}</Hint>
    </Section>
  );
}
