import { z } from 'zod';

import type { BackupFault } from './backupIntegrity';

const MAX_QUOTE_LENGTH = 40;

const ITEM_LISTS = {
  folders: { noun: 'folder', nameKey: 'name' },
  todos: { noun: 'todo', nameKey: 'title' },
  themes: { noun: 'theme', nameKey: 'text' },
} as const;

function isItemListName(key: unknown): key is BackupFault['listName'] {
  return typeof key === 'string' && key in ITEM_LISTS;
}

function getValueAtPath(json: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce<unknown>(
    (value, key) => (value instanceof Object ? Reflect.get(value, key) : undefined),
    json,
  );
}

function quoteText(text: string): string {
  const codePoints = Array.from(text.slice(0, 2 * MAX_QUOTE_LENGTH + 1));
  return `“${codePoints.slice(0, MAX_QUOTE_LENGTH).join('')}${codePoints.length > MAX_QUOTE_LENGTH ? '…' : ''}”`;
}

/** `todo 3 (“Stretch”)` */
function formatItem(json: unknown, listName: BackupFault['listName'], index: number): string {
  const { noun, nameKey } = ITEM_LISTS[listName];
  const name = getValueAtPath(json, [listName, index, nameKey]);
  return `${noun} ${index + 1}${typeof name === 'string' && name.trim() ? ` (${quoteText(name)})` : ''}`;
}

function formatExpectation(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_type' && issue.expected === 'number') return ' (expected a number)';
  return issue.code === 'invalid_format' && issue.format === 'date' ? ' (expected a date as YYYY-MM-DD)' : '';
}

function describeInvalidValue(
  fieldPath: readonly PropertyKey[],
  value: unknown,
  issue: z.core.$ZodIssue,
): string {
  if (fieldPath.length === 0) return 'can’t be read';
  const field = z.core.toDotPath(fieldPath);
  if (value === undefined || value === null) return `has no ${field}`;
  const valueText = quoteText(typeof value === 'string' ? value : JSON.stringify(value));
  return `has an invalid ${field}: ${valueText}${formatExpectation(issue)}`;
}

export function formatFaultMessage(json: unknown, { listName, index, description }: BackupFault): string {
  return `The backup is damaged: ${formatItem(json, listName, index)} ${description}.`;
}

/** Names the value of `json` that the schema rejected with `issue`. */
export function formatInvalidValueMessage(json: unknown, issue: z.core.$ZodIssue): string {
  const { path } = issue;
  const [listName, index, ...fieldPath] = path;
  const value = getValueAtPath(json, path);
  if (isItemListName(listName) && typeof index === 'number') {
    return formatFaultMessage(json, {
      listName,
      index,
      description: describeInvalidValue(fieldPath, value, issue),
    });
  }
  return `The backup is damaged: it ${describeInvalidValue(path, value, issue)}.`;
}
