import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  isError?: boolean;
  undo?: () => void;
}

export interface ToastsStore {
  store: StoreApi<{ toast: Toast | null }>;
  show: (toast: Toast) => void;
  dismiss: () => void;
}

export function createToasts(): ToastsStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    store,
    show: (toast) => store.setState({ toast }),
    dismiss: () => store.setState({ toast: null }),
  };
}
