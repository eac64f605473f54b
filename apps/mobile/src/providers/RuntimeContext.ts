import { createContext } from 'react';

import type { Runtime } from '@/store/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);
