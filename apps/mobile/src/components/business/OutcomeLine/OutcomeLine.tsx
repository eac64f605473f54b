import type { Outcome } from '@sorte-perto/domain/checkKeys';
import type { ReactNode } from 'react';

import { Remark, type RemarkProps } from '@/components/ui/Remark';
import { useWording } from '@/hooks/useWording';
import { datedOutcomeText, outcomeText } from '@/i18n/outcomeText';

const LOOKS: Record<Outcome['state'], Omit<RemarkProps, 'text'>> = {
  notDrawn: { tone: 'neutral', icon: 'calendar-clock' },
  notDownloaded: { tone: 'warning', icon: 'cloud-download-outline' },
  noPrize: { tone: 'neutral', icon: 'minus-circle-outline' },
  won: { tone: 'success', icon: 'trophy' },
};

export function OutcomeLine({ outcome, dated }: { outcome: Outcome; dated?: boolean }): ReactNode {
  const text = (dated ? datedOutcomeText : outcomeText)(useWording(), outcome);
  return <Remark {...LOOKS[outcome.state]} text={text} />;
}
