import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePeriodFormat } from '@/components/themes/usePeriodFormat';
import { SCOPE_LABELS } from '@/domain/goalTheme';
import type { ThemeResult } from '@/domain/search/themeSearch';

import { ResultRow } from './ResultRow';

export function ThemeResultRow({
  result,
  terms,
}: {
  result: ThemeResult;
  terms: readonly string[];
}): ReactNode {
  const { scope, date, text } = result;
  const navigation = useNavigation();
  const formatPeriod = usePeriodFormat();
  const scopeLabel = `${SCOPE_LABELS[scope]} theme`;
  return (
    <ResultRow
      icon="flag-outline"
      title={text}
      subtitle={scope === 'life' ? scopeLabel : `${scopeLabel} · ${formatPeriod(scope, date)}`}
      terms={terms}
      onPress={() => navigation.navigate('GoalThemes', { scope, date })}
    />
  );
}
