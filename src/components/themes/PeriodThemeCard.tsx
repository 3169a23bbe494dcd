import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { createThemedStyles } from '@/components/ui/theme';
import { fontFamilies, MIN_TARGET_SIZE, spacing } from '@/constants/tokens';
import { SCOPE_LABELS, type DatedScope } from '@/domain/goalTheme';
import type { LocalDate } from '@/domain/localDate';
import { getPeriodKey } from '@/domain/periodKey';
import { useSetting } from '@/state/settings';

import { PeriodPicker } from './PeriodPicker';
import type { ThemeDrafts } from './useThemeDrafts';

interface PeriodThemeCardProps {
  scope: DatedScope;
  date: LocalDate;
  drafts: ThemeDrafts;
  isHighlighted: boolean;
  onDateChange: (date: LocalDate) => void;
  onFocus: () => void;
}

export function PeriodThemeCard({
  scope,
  date,
  drafts,
  isHighlighted,
  onDateChange,
  onFocus,
}: PeriodThemeCardProps): ReactNode {
  const styles = useStyles();
  const period = { scope, periodKey: getPeriodKey(scope, date, useSetting('firstWeekday')) };
  const { text, error } = drafts.getDraft(period);
  return (
    <Surface style={[isHighlighted && styles.highlightedCard, error !== undefined && styles.invalidCard]}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" tone="mutedText" isScaleCapped>
          {SCOPE_LABELS[scope]}
        </AppText>
        <PeriodPicker scope={scope} date={date} onChange={onDateChange} />
      </View>
      <TextField
        // A new input for each period keeps the keyboard's pending autocorrection out of the next one.
        key={period.periodKey}
        label={`${SCOPE_LABELS[scope]} theme`}
        variant="heading"
        placeholder={`What is this ${scope} for?`}
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={text}
        error={error}
        onChangeText={(newText) => drafts.changeText(period, newText)}
        onFocus={onFocus}
        containerStyle={styles.field}
        style={[styles.input, text === '' && styles.emptyInput]}
      />
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlightedCard: { borderColor: colors.accent },
  invalidCard: { borderColor: colors.danger },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingTop: spacing.xs,
  },
  field: { paddingTop: 0 },
  input: { minHeight: MIN_TARGET_SIZE, paddingTop: spacing.xs },
  emptyInput: { fontFamily: fontFamilies.regular },
}));
