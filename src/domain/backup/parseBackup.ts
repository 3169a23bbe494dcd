import type { Backup } from './backupContents';
import { findIntegrityFault } from './backupIntegrity';
import { formatFaultMessage, formatInvalidValueMessage } from './backupMessages';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupFileSchema,
  backupHeaderSchema,
  type BackupFile,
} from './backupSchema';

const MAX_BACKUP_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1_000_000;

const FOREIGN_FILE_MESSAGE = `This file isn’t a Hourworth backup. Look for one whose name starts with “${BACKUP_FORMAT}”.`;
const ENCODING_MESSAGE = 'This file isn’t a backup, or it was saved in an encoding other than UTF-8.';

/** `error` is a sentence for the user that names the cause. */
export type BackupParseResult = { backup: Backup } | { error: string };

/** Returns the error for a file of `byteCount` bytes that is too large to be read, or null. */
export function findSizeError(byteCount: number): string | null {
  if (byteCount <= MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return null;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return `This file is ${megabytes} MB. A backup can be ${MAX_BACKUP_MEGABYTES} MB at most.`;
}

function toBackup({ exportedAt, settings, folders, todos, themes }: BackupFile): Backup {
  return {
    exportedMs: Date.parse(exportedAt),
    contents: {
      settings,
      folders,
      todos: todos.map(({ checks, skippedDates, ...todo }) => todo),
      checks: todos.flatMap(({ id, checks }) =>
        checks.map(({ date, checkedAt }) => ({ todoId: id, date, checkedAt })),
      ),
      skips: todos.flatMap(({ id, skippedDates }) => skippedDates.map((date) => ({ todoId: id, date }))),
      themes,
    },
  };
}

function validateBackup(json: unknown): BackupParseResult {
  const header = backupHeaderSchema.safeParse(json).data;
  if (!header) return { error: FOREIGN_FILE_MESSAGE };
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    return { error: 'This backup is from a newer version of Hourworth. Update the app, then try again.' };
  }

  const result = backupFileSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    return { error: issue ? formatInvalidValueMessage(json, issue) : FOREIGN_FILE_MESSAGE };
  }
  const fault = findIntegrityFault(result.data);
  return fault ? { error: formatFaultMessage(json, fault) } : { backup: toBackup(result.data) };
}

/** Validates the whole of `text`, which is a file decoded as UTF-8. */
export function parseBackup(text: string): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'This file is empty.' };
  if (trimmedText.includes('\uFFFD') || trimmedText.includes('\0')) return { error: ENCODING_MESSAGE };

  let json: unknown;
  try {
    json = JSON.parse(trimmedText);
  } catch {
    const isBackup = trimmedText.includes(`"${BACKUP_FORMAT}"`);
    return {
      error: isBackup
        ? 'The backup is damaged: it is cut short or is no longer valid JSON.'
        : FOREIGN_FILE_MESSAGE,
    };
  }
  return validateBackup(json);
}
