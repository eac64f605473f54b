import { useState, type ReactNode } from 'react';

import {
  DownloadStep,
  LanguageStep,
  PermissionStep,
  WelcomeStep,
} from '@/components/business/OnboardingSteps';
import { useRuntime } from '@/hooks/useRuntime';

const STEPS = ['welcome', 'language', 'location', 'notifications', 'download'] as const;

export default function OnboardingScreen(): ReactNode {
  const { preferences } = useRuntime();
  const [index, setIndex] = useState(0);
  const name = STEPS[index];
  const step = { step: index + 1, total: STEPS.length, onDone: () => setIndex(index + 1) };

  switch (name) {
    case 'welcome':
      return <WelcomeStep {...step} />;
    case 'language':
      return <LanguageStep {...step} />;
    case 'location':
    case 'notifications':
      return <PermissionStep key={name} name={name} {...step} />;
    default:
      return <DownloadStep {...step} onDone={() => preferences.set({ onboardingDone: true })} />;
  }
}
