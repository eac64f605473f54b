import { useEffect } from 'react';

import type { Catalog } from '@/services/catalog/Catalog';

import { useCatalog } from './useStored';

/** The catalog, with its indexes built between frames. */
export function usePreparedCatalog(): Catalog | null {
  const catalog = useCatalog();
  useEffect(() => {
    if (!catalog) return;
    const steps = catalog.prepare();
    let timer = setTimeout(function step() {
      if (!steps.next().done) timer = setTimeout(step);
    });
    return () => clearTimeout(timer);
  }, [catalog]);
  return catalog;
}
