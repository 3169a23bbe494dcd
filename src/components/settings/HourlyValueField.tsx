import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { selectFigureVariant } from '@/components/ui/figureVariant';
import { TextField } from '@/components/ui/TextField';
import { MAX_GRID_FONT_SCALE, spacing } from '@/constants/tokens';
import { getCurrencySymbol } from '@/domain/moneyFormat';
import { useLocale } from '@/state/clock';
import { useSetting } from '@/state/settings';

interface HourlyValueFieldProps {
  text: string;
  error: string | undefined;
  /** The control beside the amount. */
  trailing: ReactNode;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
}

export function HourlyValueField({
  text,
  error,
  trailing,
  onChangeText,
  onBlur,
}: HourlyValueFieldProps): ReactNode {
  const symbol = getCurrencySymbol(useLocale().languageTag, useSetting('currency'));
  // A code such as `CHF` is set apart from the digits, and a sign such as `$` is not.
  const prefix = /[A-Z]$/.test(symbol) ? `${symbol}\u00A0` : symbol;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_GRID_FONT_SCALE);
  const [amountWidth, setAmountWidth] = useState(Infinity);
  const variant = selectFigureVariant(prefix + text, amountWidth / fontScale);

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.amount} onLayout={(event) => setAmountWidth(event.nativeEvent.layout.width)}>
          <AppText aria-hidden variant={variant} tone="mutedText" isScaleCapped>
            {prefix}
          </AppText>
          <TextField
            label="Hourly value"
            variant={variant}
            placeholder="0"
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            value={text}
            onChangeText={onChangeText}
            onBlur={onBlur}
            containerStyle={styles.field}
            style={styles.input}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  amount: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  field: { flex: 1, paddingHorizontal: 0, paddingVertical: 0 },
  input: { paddingVertical: 0 },
});
