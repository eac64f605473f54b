import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { KeyForm } from '@/components/business/KeyForm';
import { NotFound } from '@/components/feedback/NotFound';
import { useKeys } from '@/hooks/useStored';

export default function EditKeyScreen(): ReactNode {
  const { id } = useLocalSearchParams();
  const savedKey = useKeys().find((key) => key.id === id);
  return savedKey ? <KeyForm savedKey={savedKey} /> : <NotFound />;
}
