import fc from 'fast-check';

import { buildCompanionLink, companionLinkTemplateSchema } from '@/domain/events/companionLink';

import { buildTiming } from '../support/buildEvents';

function buildEvent(fields = {}) {
  return { title: 'Write', notes: '', ...buildTiming('2027-01-13T13:00', '2027-01-13T14:00'), ...fields };
}

function readParameters(event, template = null) {
  return Object.fromEntries(new URL(buildCompanionLink(event, template)).searchParams);
}

test('notes are cut after 1,000 code points, between two emoji', () => {
  const event = buildEvent({ notes: `${'a'.repeat(999)}😀😀` });

  expect(readParameters(event).description).toBe(`${'a'.repeat(999)}😀`);
});

test('a lone surrogate in the notes is replaced', () => {
  expect(readParameters(buildEvent({ notes: 'a\uD83D' })).description).toBe('a\uFFFD');
});

test('any title arrives as one unchanged parameter', () => {
  const part = fc.constantFrom('&', '=', '#', '%20', '+', ' ', '{notes}', '$&', '\n', '😀', 'é');

  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const title = parts.join('');
      expect(readParameters(buildEvent({ title }), 'tracker://new?title={title}')).toEqual({ title });
    }),
    { seed: 1 },
  );
});

test('the default companion receives the title when there are no notes', () => {
  expect(readParameters(buildEvent()).description).toBe('Write');
});

test('HTML notes are handed off as text', () => {
  expect(readParameters(buildEvent({ notes: 'Plan &amp; budget<br>Review' })).description).toBe(
    'Plan & budget\nReview',
  );
});

test('an all-day event runs between local midnights', () => {
  const event = buildEvent({ isAllDay: true, firstDate: '2027-03-14', lastDate: '2027-03-14' });

  expect(readParameters(event)).toMatchObject({
    startTime: '2027-03-14T05:00:00.000Z',
    stopTime: '2027-03-15T04:00:00.000Z',
    duration: '82800',
  });
});

test.each([
  '  tracker://new?from={start}\n',
  'Tracker://new?from={ Start }',
  'tracker://new?from=%7Bstart%7D',
])('the template %j is read as the clean one', (text) => {
  expect(companionLinkTemplateSchema.parse(text)).toBe('tracker://new?from={start}');
});

test.each([
  [' ', 'Enter the link that opens your tracker'],
  ['example.com/new?from={start}', 'Start with the app’s link prefix'],
  ['{notes}://new', 'Start with the app’s link prefix'],
  ['JavaScript:{notes}', 'A javascript: link can’t open a time tracker'],
  ['http://example.com/?n={notes}', 'Use https://'],
  ['https://{notes}.example.com/', 'Put the placeholders after the site’s name'],
  ['tracker://new entry?from={start}', 'A link can’t contain spaces'],
  ['tracker://new?from={begin}', '{begin} isn’t a placeholder'],
  ['tracker://new?from={start', 'A { or } is missing its other half'],
  ['tracker://new', 'Add at least one placeholder'],
])('the template %j is refused with "%s"', (text, expectedMessage) => {
  expect(companionLinkTemplateSchema.safeParse(text).error.issues[0].message).toContain(expectedMessage);
});

test('a template of more than 2,000 characters is refused', () => {
  const { error } = companionLinkTemplateSchema.safeParse(`tracker://new?from={start}${'a'.repeat(2000)}`);

  expect(error.issues[0].message).toBe('Keep the link to 2,000 characters or fewer');
});
