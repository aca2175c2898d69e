import { rowRules, settingsRules } from '@Planning/rules';
import type { Rows, TableName } from '@Types/model';
import { z } from 'zod';

import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  type Refusal,
} from './backupFormat';
import { findBrokenLink } from './backupLinks';

class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.cause);
  }
}

const marked = z.object({ format: z.literal(BACKUP_FORMAT) });
const versioned = z.object({ version: z.int().min(1) });
const zonedInstant = z.iso.datetime({ offset: true });
const identified = z.object({ id: z.string().min(1).max(128) });

// Rows are checked one by one, so that a file of bad rows stops at its first.
const list = z.array(z.unknown());
const parts = z.object({
  savedAt: z.iso.datetime(),
  settings: settingsRules,
  areas: list,
  projects: list,
  tags: list,
  tasks: list,
  habits: list,
  habitChecks: list,
});

function decode(bytes: ArrayBuffer): string {
  try {
    // As a stream, so that a file cut inside a character counts as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new Refused({ cause: 'notText' });
  }
}

/** Whether text that is not JSON stops before the object that it opens has closed. */
function endsEarly(text: string): boolean {
  if (!text.startsWith('{')) return text === '';
  let depth = 0;
  let quoted = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (quoted && char === '\n') return false;
    if (char === '\\') at++;
    else if (char === '"') quoted = !quoted;
    else if (!quoted) depth += Number(char === '{') - Number(char === '}');
  }
  return depth > 0;
}

/** Tools that rewrite JSON may give an instant another offset. One with no offset is ambiguous. */
function instantInUtc(key: string, value: unknown): unknown {
  if (typeof value !== 'string' || !key.endsWith('At')) return value;
  const instant = zonedInstant.safeParse(value.replace(' ', 'T')).data;
  return instant ? new Date(instant).toISOString() : value;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text, instantInUtc);
  } catch {
    if (endsEarly(text.trim())) throw new Refused({ cause: 'cutShort' });
    throw new Refused({ cause: text.includes(BACKUP_FORMAT) ? 'damaged' : 'notBackup' });
  }
}

function checkParts<Parts>(rules: z.ZodType<Parts>, content: unknown): Parts {
  const result = rules.safeParse(content);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refused({
    cause: 'badPart',
    field: issue?.path.join('.') ?? '',
    problem: issue?.message,
  });
}

const checkRows = <Table extends TableName>(table: Table, lists: Record<TableName, unknown[]>) =>
  lists[table].map((row, index): Rows[Table][number] => {
    const result = rowRules[table].safeParse(row);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    throw new Refused({
      cause: 'badRow',
      table,
      row: index + 1,
      field: String(issue?.path[0] ?? 'id'),
      id: identified.safeParse(row).data?.id,
      problem: issue?.message,
    });
  });

function checkContent(content: unknown): Backup {
  if (!marked.safeParse(content).success) throw new Refused({ cause: 'notBackup' });
  if (checkParts(versioned, content).version > BACKUP_VERSION)
    throw new Refused({ cause: 'newer' });
  const { savedAt, settings, ...lists } = checkParts(parts, content);
  const data = {
    settings,
    areas: checkRows('areas', lists),
    projects: checkRows('projects', lists),
    tags: checkRows('tags', lists),
    tasks: checkRows('tasks', lists),
    habits: checkRows('habits', lists),
    habitChecks: checkRows('habitChecks', lists),
  };
  const broken = findBrokenLink(data);
  if (broken) throw new Refused(broken);
  return { savedAt, data };
}

/** Checks a whole file by the app's own rules. It never rejects, and writes nothing. */
export async function readBackup(
  file: Pick<Blob, 'size' | 'arrayBuffer'>,
): Promise<Backup | Refusal> {
  try {
    if (file.size > MAX_BACKUP_BYTES) return { cause: 'tooLarge' };
    const bytes = await file.arrayBuffer();
    // Some of Android's file providers give no size.
    if (bytes.byteLength > MAX_BACKUP_BYTES) return { cause: 'tooLarge' };
    return checkContent(parseJson(decode(bytes)));
  } catch (error) {
    return error instanceof Refused ? error.refusal : { cause: 'unreadable' };
  }
}
