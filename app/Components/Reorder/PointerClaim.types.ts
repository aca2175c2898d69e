import type { ReactNode, RefObject } from 'react';

export interface PointerClaimProps {
  /** Set when a drag begins. The next touch clears it. */
  claimed: RefObject<boolean>;
  /** Takes all of its parent's room. */
  fill?: boolean;
  children: ReactNode;
}
