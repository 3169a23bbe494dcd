import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName));
}

/** Returns the text of the version 1 backup after `edit` has changed its parsed JSON in place. */
export function buildBackupText(edit = (_file) => {}) {
  const file = JSON.parse(readFixture('backup-v1.json').toString());
  edit(file);
  return JSON.stringify(file, null, 2);
}
