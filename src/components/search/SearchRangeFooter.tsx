import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/tokens';
import type { DateRange } from '@/domain/localDate';
import { useFormatters } from '@/state/display';

interface SearchRangeFooterProps {
  range: DateRange;
  isSearching: boolean;
  onExtend: () => void;
}

export function SearchRangeFooter({ range, isSearching, onExtend }: SearchRangeFooterProps): ReactNode {
  const { formatDate } = useFormatters();
  const dates = `from ${formatDate(range.firstDate)} to ${formatDate(range.lastDate)}`;
  return (
    <View style={styles.footer}>
      <AppText aria-live="polite" variant="label" weight="regular" tone="mutedText" isCentered>
        {isSearching ? `Searching events ${dates}…` : `Events ${dates}`}
      </AppText>
      <ActionButton
        label="Search another year each way"
        variant="secondary"
        isCompact
        isDisabled={isSearching}
        onPress={onExtend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
});
