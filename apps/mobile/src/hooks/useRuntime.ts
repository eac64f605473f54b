import { use } from 'react';

import { RuntimeContext } from '@/providers/RuntimeContext';
import type { Runtime } from '@/store/createRuntime';

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app was not started through startApp');
  return runtime;
}
