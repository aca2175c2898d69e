import type { PointerClaimProps } from './PointerClaim.types';

/** On a phone, a gesture that starts takes the touch from scroll views and buttons by itself. */
export const PointerClaim = ({ children }: PointerClaimProps) => children;
