import { groupCalendarsByAccount, setCalendarsShown } from '@/domain/calendarFilters';

describe('groupCalendarsByAccount', () => {
  test('orders accounts and their calendars by name', () => {
    const accounts = groupCalendarsByAccount([
      { title: 'Work', accountName: 'Studio' },
      { title: 'Personal', accountName: 'iCloud' },
      { title: 'Family', accountName: 'iCloud' },
    ]);

    expect(accounts).toMatchObject([
      { name: 'iCloud', calendars: [{ title: 'Family' }, { title: 'Personal' }] },
      { name: 'Studio', calendars: [{ title: 'Work' }] },
    ]);
  });

  test('puts a calendar without an account name under Other', () => {
    expect(groupCalendarsByAccount([{ title: 'Birthdays', accountName: ' ' }])).toMatchObject([
      { name: 'Other' },
    ]);
  });
});

describe('setCalendarsShown', () => {
  test('hiding lists each calendar once', () => {
    expect(setCalendarsShown(['work'], ['work', 'family'], false)).toEqual(['work', 'family']);
  });

  test('showing leaves other calendars hidden', () => {
    expect(setCalendarsShown(['missing', 'work'], ['work'], true)).toEqual(['missing']);
  });
});
