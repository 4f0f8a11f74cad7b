import { useDeferredValue, type ReactNode } from 'react';

/** Drawn once the first screenful is, in a render that a touch can interrupt. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
