const PROBLEM_CODES = [
  'required',
  'tooLong',
  'estimate',
  'startNeedsDate',
  'pastMidnight',
  'startTooLate',
  'tagTaken',
  'weekdays',
  'workingHours',
  'invalid',
] as const;

export type ProblemCode = (typeof PROBLEM_CODES)[number];

/** A broken rule as a string, which is all that zod and the form library carry to a field. */
export const problem = (code: ProblemCode, figure = 0): string => `${code}:${figure}`;

export function readProblem(message: string): { code: ProblemCode; figure: number } {
  const [name, figure] = message.split(':');
  const code = PROBLEM_CODES.find((each) => each === name);
  return code ? { code, figure: Number(figure) } : { code: 'invalid', figure: 0 };
}
