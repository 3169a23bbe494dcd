import fc from 'fast-check';

import { getBackupAge } from '@/domain/backup/backupAge';
import { findSizeError, parseBackup } from '@/domain/backup/parseBackup';
import { getBackupFileName } from '@/domain/backup/serializeBackup';

import { buildBackupText } from '../support/backupFixture';
import { buildChain, buildFolder } from '../support/todoBuilders';

const TEXT = buildBackupText();

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', TEXT.replaceAll('\n', '\r')],
  ['surrounding blank lines', `\n\n${TEXT}\n\n`],
  ['a space before the time', TEXT.replaceAll('2027-01-01T14', '2027-01-01 14')],
  ['an instant with an offset', TEXT.replaceAll('T14:00:00.000Z', 'T19:30:00.000+05:30')],
  ['an offset without a colon', TEXT.replaceAll('T14:00:00.000Z', 'T09:00:00.000-0500')],
  ['an unknown field', buildBackupText((file) => (file.todos[0].color = 'red'))],
  ['a device-specific setting', buildBackupText((file) => (file.settings.hiddenCalendarIds = ['7']))],
])('%s makes no difference', (_description, text) => {
  expect(parseBackup(text)).toEqual({ backup: parseBackup(TEXT).backup });
});

test.each([
  ['an empty file', ' \n', 'This file is empty.'],
  ['a calendar file', 'BEGIN:VCALENDAR', 'This file isn’t a Hourworth backup.'],
  ['the JSON of another app', '{"version":1,"todos":[]}', 'This file isn’t a Hourworth backup.'],
  ['JSON that is no object', 'null', 'This file isn’t a Hourworth backup.'],
  ['a truncated backup', TEXT.slice(0, 500), 'it is cut short or is no longer valid JSON'],
  ['a backup saved as UTF-16', Buffer.from(TEXT, 'utf16le').toString(), 'an encoding other than UTF-8'],
  ['a backup saved as Latin-1', Buffer.from(TEXT, 'latin1').toString(), 'an encoding other than UTF-8'],
  ['a newer backup with other fields', '{"format":"hourworth-backup","version":2}', 'from a newer version'],
])('%s is rejected with its cause', (_description, text, expectedCause) => {
  expect(parseBackup(text).error).toContain(expectedCause);
});

test.each([
  ['it has an invalid version: “0”', (file) => (file.version = 0)],
  ['it has an invalid version: “1” (expected a number)', (file) => (file.version = '1')],
  ['it has no todos', (file) => delete file.todos],
  ['it has an invalid settings.currency: “XYZ”', (file) => (file.settings.currency = 'XYZ')],
  [
    'it has an invalid settings.companionLinkTemplate: “javascript:alert({start})”',
    (file) => (file.settings.companionLinkTemplate = 'javascript:alert({start})'),
  ],
  ['todo 2 can’t be read', (file) => (file.todos[1] = null)],
  ['todo 1 has no title', (file) => delete file.todos[0].title],
  ['todo 1 has an invalid title: “ ”', (file) => (file.todos[0].title = ' ')],
  [
    `todo 1 (“Stretch”) has an invalid notes: “${'😀'.repeat(40)}…”`,
    (file) => (file.todos[0].notes = '😀'.repeat(5001)),
  ],
  [
    'todo 1 (“Stretch”) has an invalid dueDate: “2027-02-30” (expected a date as YYYY-MM-DD)',
    (file) => (file.todos[0].dueDate = '2027-02-30'),
  ],
  [
    'todo 1 (“Stretch”) has an invalid reminderMinute: “1440”',
    (file) => (file.todos[0].reminderMinute = 1440),
  ],
  [
    'todo 1 (“Stretch”) has an invalid checks[1].date: “01/06/2027” (expected a date as YYYY-MM-DD)',
    (file) => (file.todos[0].checks[1].date = '01/06/2027'),
  ],
  [
    'todo 1 (“Stretch”) has an invalid recurrencePeriods[0].weekdays: “[]”',
    (file) => (file.todos[0].recurrencePeriods[0].weekdays = []),
  ],
  [
    'todo 1 (“Stretch”) has an invalid recurrencePeriods[0].lastDate: “2027-01-03”',
    (file) => (file.todos[0].recurrencePeriods[0].lastDate = '2027-01-03'),
  ],
  [
    'todo 1 (“Stretch”) has repeat periods that overlap or are out of order',
    (file) => (file.todos[0].recurrencePeriods[0].lastDate = '2027-01-09'),
  ],
  ['todo 1 (“Stretch”) is stopped but still repeats', (file) => (file.todos[0].isStopped = true)],
  [
    'todo 1 (“Stretch”) has more than one check or skip on 2027-01-12',
    (file) => file.todos[0].skippedDates.push('2027-01-12'),
  ],
  [
    'todo 1 (“Stretch”) is in a folder that is not in the file',
    (file) => file.todos[0].folderIds.push('gone'),
  ],
  ['todo 1 (“Stretch”) lists a folder twice', (file) => file.todos[0].folderIds.push(file.folders[0].id)],
  ['todo 1 (“Stretch”) has a parent that is not in the file', (file) => (file.todos[0].parentId = 'gone')],
  ['todo 1 (“Stretch”) is nested inside itself', (file) => (file.todos[0].parentId = file.todos[0].id)],
  ['todo 5 (“Stretch”) has the id of an earlier one', (file) => file.todos.push(file.todos[0])],
  ['folder 1 (“Health”) is nested inside itself', (file) => (file.folders[0].parentId = file.folders[1].id)],
  [
    'folder 6 (“6”) is nested more than 5 levels deep',
    (file) => file.folders.unshift(...buildChain(6, buildFolder)),
  ],
  ['folder 3 (“Travel”) has an invalid id: “today”', (file) => (file.folders[2].id = 'today')],
  [
    'theme 5 (“Stay curious”) has an invalid periodKey: “2027”',
    (file) => (file.themes[4].periodKey = '2027'),
  ],
  [
    'theme 6 (“Stay curious”) is for the same period as an earlier one',
    (file) => file.themes.push(file.themes[4]),
  ],
])('a damaged backup is rejected because %s', (expectedCause, edit) => {
  expect(parseBackup(buildBackupText(edit))).toEqual({ error: `The backup is damaged: ${expectedCause}.` });
});

test('any value in any field of a todo gives a result and never an exception', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(JSON.parse(TEXT).todos[0]));

  fc.assert(
    fc.property(fieldArbitrary, fc.jsonValue(), (field, value) => {
      const result = parseBackup(buildBackupText((file) => (file.todos[0][field] = value)));

      expect(result.backup ?? result.error).toBeTruthy();
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [50_000_000, null],
  [50_000_001, 'This file is 51 MB. A backup can be 50 MB at most.'],
])('a file of %i bytes has the size error %p', (byteCount, expectedError) => {
  expect(findSizeError(byteCount)).toBe(expectedError);
});

test('the file is named after the local date', () => {
  expect(getBackupFileName(Date.parse('2027-01-14T03:00:00Z'))).toBe('hourworth-backup-2027-01-13.json');
});

test.each([
  ['2027-02-12', 30, false],
  ['2027-02-13', 31, true],
  ['2027-01-01', 0, false],
])('on %s a backup of January 13 is %i days old, overdue: %p', (today, dayCount, isOverdue) => {
  expect(getBackupAge(Date.parse('2027-01-13T23:00'), today)).toEqual({
    date: '2027-01-13',
    dayCount,
    isOverdue,
  });
});
