import type { ReactNode, RefObject } from 'react';

export interface PointerClaimProps {
  /** Set when a drag begins. The next touch clears it. */
  claimed: RefObject<boolean>;
  children: ReactNode;
}
