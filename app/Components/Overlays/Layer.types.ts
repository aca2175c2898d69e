import type { ReactNode } from 'react';

export interface LayerProps {
  /** Whether it is the topmost layer, the only one that takes input or is read out. */
  active: boolean;
  children: ReactNode;
}
