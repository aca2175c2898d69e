import { NewerDatabaseError } from './migrations';

export class OpenElsewhereError extends Error {}

export type OpenFault = 'unopened' | 'newer' | 'elsewhere';

export function openFaultOf(error: unknown): OpenFault {
  if (error instanceof OpenElsewhereError) return 'elsewhere';
  return error instanceof NewerDatabaseError ? 'newer' : 'unopened';
}
