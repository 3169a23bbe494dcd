import type { EventEntry } from '@/domain/search/eventIndex';
import { searchEvents, type MatchTotals } from '@/domain/search/eventSearch';
import type { ResultGroup } from '@/domain/search/resultList';
import { searchThemes } from '@/domain/search/themeSearch';
import { searchTodos } from '@/domain/search/todoSearch';

import { useNowMs, useToday } from '../clock';
import { useGoalThemeTexts } from '../goalThemes';
import { useTodos } from '../todos/todoHooks';

interface SearchResults {
  /** Only the groups that have a result. */
  groups: ResultGroup[];
  eventTotals: MatchTotals;
}

export function useSearchResults(entries: readonly EventEntry[], terms: readonly string[]): SearchResults {
  const nowMs = useNowMs();
  const today = useToday();
  const todos = useTodos();
  const themeTexts = useGoalThemeTexts();

  const { upcoming, past, totals } = searchEvents(entries, terms, nowMs);
  const groups: ResultGroup[] = [
    { id: 'upcoming', results: upcoming },
    { id: 'past', results: past },
    { id: 'todos', results: searchTodos(todos, terms) },
    { id: 'themes', results: searchThemes(themeTexts, terms, today) },
  ];
  return { groups: groups.filter(({ results }) => results.length > 0), eventTotals: totals };
}
