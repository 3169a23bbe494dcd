import fc from 'fast-check';

import { parseNotes, toPlainNotes, truncateSegments } from '@/domain/notes';

function listUrls(notes) {
  return parseNotes(notes).flatMap(({ url }) => url ?? []);
}

function readText(notes) {
  return parseNotes(notes)
    .map(({ text }) => text)
    .join('');
}

test('HTML notes become lines of text with their links', () => {
  expect(parseNotes('Plan &amp; budget<br><a href="https://example.com/d?a=1&amp;b=2">Doc</a>')).toEqual([
    { text: 'Plan & budget\n' },
    { text: 'Doc', url: 'https://example.com/d?a=1&b=2' },
  ]);
});

test.each([
  ['Join<https://example.com/m/42>', 'https://example.com/m/42'],
  ['(see https://example.com/a).', 'https://example.com/a'],
  ['https://example.com/wiki/Set_(music), then', 'https://example.com/wiki/Set_(music)'],
  ['<b>Join</b><https://example.com/m/42>', 'https://example.com/m/42'],
  ['Agenda\r\nhttp://example.com/a\r\n', 'http://example.com/a'],
  ['HTTPS://example.com/A', 'https://example.com/A'],
  ['<a href="mailto:a@example.com">https://example.com/a</a>', 'https://example.com/a'],
])('the link in %j is %s', (notes, expectedUrl) => {
  expect(listUrls(notes)).toEqual([expectedUrl]);
});

test.each([
  'ftp://example.com/a sam@example.com //example.com tel:5550100',
  '<a href="javascript:alert(1)">Open</a>',
  '<a href=" file:///notes.txt">Open</a>',
  '<a href="hourworth://date/2027-01-13">Open</a>',
])('%j has no link, since only http(s) opens', (notes) => {
  expect(listUrls(notes)).toEqual([]);
});

test.each([
  ['<div>One</div>\n<div>Two</div>', 'One\nTwo'],
  ['<ul><li>Tea</li><li>Milk</li></ul>', '• Tea\n• Milk'],
  ['One<br><br><br><br>Two', 'One\n\nTwo'],
  ['<html><style>p { margin: 0 }</style><p>Agenda</p></html>', 'Agenda'],
  ['<b>Call</b>\nPIN: 1234', 'Call\nPIN: 1234'],
  ['Sam <sam@example.com><br>1 < 2', 'Sam <sam@example.com>\n1 < 2'],
])('HTML %j reads as %j', (notes, expectedText) => {
  expect(readText(notes)).toBe(expectedText);
});

test('plain notes keep every character', () => {
  const part = fc.constantFrom('https://example.com/a', ' ', '\r\n', '<', '>', '(', ')', '&amp;', 'x', '😀');

  fc.assert(
    fc.property(fc.array(part), (parts) => readText(parts.join('')) === parts.join('')),
    { seed: 1 },
  );
});

test('every link of 50,000 characters of notes is found', () => {
  expect(listUrls('See https://example.com/ '.repeat(2000))).toHaveLength(2000);
});

test('the plain form of HTML notes spells out each address once', () => {
  const notes =
    '<a href="https://example.com/d">Doc</a> <a href="https://example.com/e">https://example.com/e</a>';

  expect(toPlainNotes(notes)).toBe('Doc (https://example.com/d) https://example.com/e');
});

test('truncation does not split an emoji', () => {
  expect(truncateSegments([{ text: 'ab😀c' }], 3)).toEqual([{ text: 'ab…' }]);
});
