import fc from 'fast-check';

import { getPeriodKey, PERIOD_SCOPES } from '@/domain/periodKey';
import { getSearchRange, indexMonthEvents } from '@/domain/search/eventIndex';
import { getResultTotal, searchEvents } from '@/domain/search/eventSearch';
import { findExcerpt, splitByMatches } from '@/domain/search/highlight';
import { listResultItems } from '@/domain/search/resultList';
import { foldText, matchesAllTerms, parseSearchTerms } from '@/domain/search/textMatch';
import { parsePeriodKey, searchThemes } from '@/domain/search/themeSearch';
import { searchTodos } from '@/domain/search/todoSearch';
import { calculateTotals } from '@/domain/totals';
import { sumTotals } from '@/domain/totalSum';

import { dateArbitrary, firstWeekdayArbitrary, PROPERTY_OPTIONS } from '../support/arbitraries';
import { buildCountedEvent, countedEventsArbitrary, mapEventsByMonth, RATE } from '../support/countedEvents';
import { buildTodo } from '../support/todoBuilders';

const TODAY = '2027-01-13';
const NOW_MS = Date.parse('2027-01-13T16:20Z');
const SEARCH_RANGE = getSearchRange(TODAY, 1);

function matchesQuery(text, query) {
  return matchesAllTerms(foldText(text), parseSearchTerms(query));
}

function findEvents(events, query = 'event') {
  const entries = mapEventsByMonth(events, SEARCH_RANGE, (monthEvents, monthRange) =>
    indexMonthEvents(monthEvents, { searchRange: SEARCH_RANGE, monthRange, rate: RATE }),
  );
  return searchEvents(entries.flat(), parseSearchTerms(query), NOW_MS);
}

function buildHourEvent(date, fields = {}) {
  return buildCountedEvent({ id: date, start: `${date}T09:00`, end: `${date}T10:00`, ...fields });
}

function listEventIds(results) {
  return results.map(({ entry }) => entry.event.id);
}

describe('matching text', () => {
  test.each([
    ['Café with Zoë', 'CAFE zoe'],
    ['Cafe', 'cafe\u0301'],
    ['Große Straße', 'grosse STRASSE'],
    ['Łódź, Søren', 'lodz soren'],
    ['İstanbul, ırmak', 'istanbul IRMAK'],
    ['ΟΔΌΣ', 'οδοσ'],
    ["Sam's birthday", 'sam’s'],
    ['Room 12', 'ｒｏｏｍ　１２'],
    ['週次ミーティング', 'ﾐｰﾃｨﾝｸﾞ'],
    ['Team standup', '  standup   team '],
    ['50% of a_b [draft] (v2) "final" C++ \\', '50% a_b [draft] (v2 "final" c++ \\'],
  ])('"%s" matches "%s"', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  test.each([
    ['Standup', '%'],
    ['Standup', 'st_ndup'],
    ['Standup', '[s]tandup'],
    ['Standup', 'st.*'],
    ['Standup', '"standup"'],
    ['Standup', 'standup lunch'],
    ['がっこう', 'か'],
  ])('"%s" does not match "%s"', (text, query) => {
    expect(matchesQuery(text, query)).toBe(false);
  });

  test.each(['', '   ', '\u0301'])('the query %j has no terms', (query) => {
    expect(parseSearchTerms(query)).toEqual([]);
  });

  test('any text matches itself in decomposed form', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) =>
      matchesQuery(text, text.normalize('NFD')),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('highlights', () => {
  test.each([
    ['Café with Zoë', 'cafe zoe', ['Café', 'Zoë']],
    ['Cafe\u0301 now', 'cafe', ['Cafe\u0301']],
    ['Große Pause', 'pause', ['Pause']],
    ['🎉 party', 'art', ['art']],
  ])('in "%s" the query "%s" marks %j', (text, query, expected) => {
    const segments = splitByMatches(text, parseSearchTerms(query));

    expect(segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text)).toEqual(expected);
  });

  test('the segments of any text join to that text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), fc.string(), (text, query) => {
      const segments = splitByMatches(text + query, parseSearchTerms(query));

      expect(segments.map((segment) => segment.text).join('')).toBe(text + query);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['review', 'Bring the review notes', null],
    ['review slides', 'Room 4\nSlides first', 'Room 4 Slides first'],
    ['slides', 'Walk through the new slides today', '…the new slides today'],
    ['会議', `${'あ'.repeat(50)}会議です`, `…${'あ'.repeat(20)}会議です`],
  ])('the excerpt for "%s" in the details of "Review"', (query, details, expected) => {
    expect(findExcerpt('Review', details, parseSearchTerms(query))).toBe(expected);
  });

  test.each([199, 399, 25_000])(
    'the excerpt of a long note without spaces is short for a match at index %i',
    (index) => {
      const details = `${'あ'.repeat(index)}会議${'ん'.repeat(25_000)}`;

      expect(findExcerpt('Review', details, ['会議'])).toMatch(/^…あ{20}会議ん{100,600}$/);
    },
  );
});

describe('events', () => {
  test.each([
    ['studio', 1],
    ['plan & budget', 1],
    ['href', 0],
    ['amp', 0],
  ])('"%s" has %i results in a location and HTML notes', (query, resultCount) => {
    const notes = 'Plan &amp; <b>bud</b>get<br><a href="https://example.com/d">Doc</a>';

    const { past } = findEvents([buildHourEvent('2027-01-04', { location: 'Studio', notes })], query);

    expect(past).toHaveLength(resultCount);
  });

  test('results are ordered outward from now', () => {
    const events = ['2027-03-01', '2026-06-01', '2027-01-14', '2027-01-13'].map((date) =>
      buildHourEvent(date),
    );

    const { upcoming, past } = findEvents(events);

    expect([listEventIds(upcoming), listEventIds(past)]).toEqual([
      ['2027-01-14', '2027-03-01'],
      ['2027-01-13', '2026-06-01'],
    ]);
  });

  test('today’s all-day event is upcoming', () => {
    const event = buildCountedEvent({ isAllDay: true, firstDate: TODAY, lastDate: TODAY });

    expect(findEvents([event]).upcoming).toHaveLength(1);
  });

  test.each([
    ['its next occurrence', ['2027-01-06', '2027-01-20', '2027-01-27'], '2027-01-20'],
    ['its last occurrence once it has ended', ['2026-12-30', '2027-01-06'], '2027-01-06'],
  ])('a series is shown once, as %s', (_, dates, expectedId) => {
    const { upcoming, past } = findEvents(dates.map((date) => buildHourEvent(date, { seriesId: 'series' })));

    expect(listEventIds([...upcoming, ...past])).toEqual([expectedId]);
  });

  test('a renamed occurrence is found without the rest of its series', () => {
    const renamed = buildHourEvent('2027-01-06', { seriesId: 'series', title: 'Retro' });

    const { past, totals } = findEvents(
      [renamed, buildHourEvent('2027-01-20', { seriesId: 'series' })],
      'retro',
    );

    expect([listEventIds(past), totals.occurrenceCount]).toEqual([['2027-01-06'], 1]);
  });

  test.each([
    ['the end of a month', '2027-01-31T23:15', '2027-02-01T00:45'],
    ['the start of the search range', '2026-01-12T23:15', '2026-01-13T00:45'],
  ])('an event across %s counts once, with its whole cost', (_, start, end) => {
    const { totals } = findEvents([buildCountedEvent({ start, end })]);

    expect(totals).toMatchObject({ occurrenceCount: 1, planned: { minutes: 90, cost: 2985 } });
  });

  test('the totals of any matches equal the calendar’s totals', () => {
    const property = fc.property(countedEventsArbitrary, (events) => {
      const { planned, tracked } = calculateTotals(events, SEARCH_RANGE, RATE);

      expect(findEvents(events).totals).toMatchObject({ occurrenceCount: events.length, planned, tracked });
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });

  test('the rows of any matches add up to their totals', () => {
    const property = fc.property(countedEventsArbitrary, (events) => {
      const { upcoming, past, totals } = findEvents(events);

      expect(sumTotals([...upcoming, ...past].map(getResultTotal))).toEqual(
        sumTotals([totals.planned, totals.tracked]),
      );
    });

    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});

describe('todos and themes', () => {
  test('open todos come before finished ones, each by priority', () => {
    const todos = [
      buildTodo('Tax done', { priority: 3, completedDate: TODAY }),
      buildTodo('Receipts', { notes: 'For the tax return' }),
      buildTodo('Tax urgent', { priority: 3 }),
      buildTodo('Groceries'),
    ];

    expect(searchTodos(todos, ['tax']).map(({ todo }) => todo.id)).toEqual([
      'Tax urgent',
      'Receipts',
      'Tax done',
    ]);
  });

  test('matching themes are listed latest first', () => {
    const texts = new Map([
      ['2026', 'Write more'],
      ['2027-W02', 'Write daily'],
      ['2027-01', 'Rest'],
    ]);

    expect(searchThemes(texts, ['write'], TODAY)).toMatchObject([
      { scope: 'week', date: '2027-01-11' },
      { scope: 'year', date: '2026-01-01' },
    ]);
  });

  test('any period key parses to a date in its period', () => {
    const scopes = fc.constantFrom(...PERIOD_SCOPES);
    const property = fc.property(
      scopes,
      dateArbitrary,
      firstWeekdayArbitrary,
      (scope, date, firstWeekday) => {
        const periodKey = getPeriodKey(scope, date, firstWeekday);

        const period = parsePeriodKey(periodKey, TODAY);

        expect(getPeriodKey(period.scope, period.date, firstWeekday)).toBe(periodKey);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the result list', () => {
  const todoGroup = {
    id: 'todos',
    results: [...'abcdef'].map((id) => ({ type: 'todo', todo: buildTodo(id) })),
  };
  const themeGroup = { id: 'themes', results: [{ type: 'theme', periodKey: 'life' }] };

  test('each of several groups shows its first four results', () => {
    const keys = listResultItems([todoGroup, themeGroup]).map(({ key }) => key);

    expect(keys).toEqual(['todos', 'todo/a', 'todo/b', 'todo/c', 'todo/d', 'themes', 'theme/life']);
  });

  test('a single group shows its title and all results', () => {
    expect(listResultItems([todoGroup])).toHaveLength(7);
  });
});
