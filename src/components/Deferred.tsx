import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** Mounts its children after its parent's first frame, in a render that input can interrupt. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
