import { useState } from 'react';

import { getLengthError, type GoalTheme } from '@/domain/goalTheme';
import { toStorableText } from '@/domain/text';
import { useAppContext } from '@/state/appContext';
import { getGoalThemeStore, useGoalThemeTexts } from '@/state/goalThemes';

type ThemePeriod = Omit<GoalTheme, 'text'>;

interface ThemeDraft {
  text: string;
  /** Why `text` is not stored, or undefined when it is. */
  error?: string;
}

export interface ThemeDrafts {
  getDraft: (period: ThemePeriod) => ThemeDraft;
  changeText: (period: ThemePeriod, text: string) => void;
  hasUnsavedChanges: boolean;
}

const WRITE_ERROR = 'This isn’t saved yet. Edit it to try again.';

/**
 * Stores a theme on every keystroke, so that neither a period change nor closing the app loses text. Text that
 * cannot be stored stays as the draft of its period.
 */
export function useThemeDrafts(): ThemeDrafts {
  const { saveTheme } = getGoalThemeStore(useAppContext()).getState();
  const storedTexts = useGoalThemeTexts();
  const [drafts, setDrafts] = useState<Record<string, ThemeDraft>>({});

  function storeTheme(theme: GoalTheme): ThemeDraft['error'] {
    if (theme.text === (storedTexts.get(theme.periodKey) ?? '')) return undefined;
    return getLengthError(theme.text) ?? (saveTheme(theme) ? undefined : WRITE_ERROR);
  }

  function changeText(period: ThemePeriod, text: string): void {
    const error = storeTheme({ ...period, text: toStorableText(text).trim() });
    setDrafts((previousDrafts) => ({ ...previousDrafts, [period.periodKey]: { text, error } }));
  }

  return {
    getDraft: ({ periodKey }) => drafts[periodKey] ?? { text: storedTexts.get(periodKey) ?? '' },
    changeText,
    hasUnsavedChanges: Object.values(drafts).some((draft) => draft.error !== undefined),
  };
}
