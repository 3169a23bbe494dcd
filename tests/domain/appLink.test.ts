import fc from 'fast-check';

import { buildDateLink, buildEventLink, buildTodoLink, parseAppLink } from '@/domain/appLink';

test.each([
  [buildDateLink('2027-01-13'), 'hourworth://date/2027-01-13'],
  [buildEventLink({ eventId: 'A:B/C', start: 1799859600000 }), 'hourworth://event/A%3AB%2FC/1799859600000'],
  [buildEventLink({ eventId: '42', start: '2027-01-13' }), 'hourworth://event/42/2027-01-13'],
  [buildTodoLink('7f3a'), 'hourworth://todo/7f3a'],
])('a built link reads %s', (url, expectedUrl) => {
  expect(url).toBe(expectedUrl);
});

test.each([
  'hourworth://date/2027-01-13',
  'hourworth://date/2027-01-13/',
  'hourworth:///date/2027-01-13',
  'HOURWORTH://Date/2027-01-13',
  ' hourworth://date/2027-01-13?source=note#top\n',
])('%j is a date link', (url) => {
  expect(parseAppLink(url)).toEqual({ kind: 'date', date: '2027-01-13' });
});

test.each([
  'hourworth://',
  'hourworth:///',
  'hourworth://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'exp+hourworth://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
])('%s only launches the app', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

test.each([
  'hourworth://date',
  'hourworth://date/2027-02-30',
  'hourworth://date/13-01-2027',
  'hourworth://date/9999-12-31',
  'hourworth://date/2027-01-13/edit',
  'hourworth://event/42',
  'hourworth://event/42/noon',
  'hourworth://event/42/99999999999999',
  'hourworth://event/%E0%A4%A/1799859600000',
  'hourworth://todo/',
  'hourworth://delete/42',
])('%s is malformed', (url) => {
  expect(parseAppLink(url)).toEqual({ kind: 'malformed' });
});

test('a link of more than 2,000 characters is malformed', () => {
  expect(parseAppLink(buildTodoLink('a'.repeat(2001)))).toEqual({ kind: 'malformed' });
});

test('an event link keeps any id and start', () => {
  const references = fc.record({
    eventId: fc.string({ unit: 'binary', minLength: 1 }),
    start: fc.oneof(fc.integer({ min: -1e12, max: 1e13 }), fc.constant('2027-01-13')),
  });
  const property = fc.property(references, (reference) => {
    expect(parseAppLink(buildEventLink(reference))).toEqual({ kind: 'event', reference });
  });

  fc.assert(property, { seed: 2027 });
});
