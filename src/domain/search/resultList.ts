import type { EventResult } from './eventSearch';
import type { ThemeResult } from './themeSearch';
import type { TodoResult } from './todoSearch';

type SearchResult = EventResult | TodoResult | ThemeResult;
export type GroupId = 'upcoming' | 'past' | 'todos' | 'themes';

export interface ResultGroup {
  id: GroupId;
  results: readonly SearchResult[];
}

interface GroupTitleItem {
  type: 'title';
  key: string;
  groupId: GroupId;
  resultCount: number;
  isTruncated: boolean;
}

interface ResultItem {
  type: 'result';
  key: string;
  result: SearchResult;
  isFirst: boolean;
  isLast: boolean;
}

export type ResultListItem = GroupTitleItem | ResultItem;

/** Keeps thousands of events from burying the groups below them. */
const PREVIEW_RESULT_COUNT = 4;

function getResultKey(result: SearchResult): string {
  if (result.type === 'event') return `event/${result.entry.event.key}`;
  return result.type === 'todo' ? `todo/${result.todo.id}` : `theme/${result.periodKey}`;
}

/** Lists each group's title and rows. Several groups show their first rows, and a single group shows all. */
export function listResultItems(groups: readonly ResultGroup[]): ResultListItem[] {
  return groups.flatMap(({ id, results }) => {
    const shownResults = groups.length > 1 ? results.slice(0, PREVIEW_RESULT_COUNT) : results;
    const title: ResultListItem = {
      type: 'title',
      key: id,
      groupId: id,
      resultCount: results.length,
      isTruncated: shownResults.length < results.length,
    };
    const rows = shownResults.map((result, index): ResultListItem => ({
      type: 'result',
      key: getResultKey(result),
      result,
      isFirst: index === 0,
      isLast: index === shownResults.length - 1,
    }));
    return [title, ...rows];
  });
}
