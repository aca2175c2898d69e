import type { OpenFault } from '@Storage/openFaults';

export type FaultKind = OpenFault | 'crashed';
