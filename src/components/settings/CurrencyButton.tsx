import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PressTarget } from '@/components/ui/PressTarget';
import { createThemedStyles } from '@/components/ui/theme';
import { BORDER_WIDTH, radii, spacing } from '@/constants/tokens';
import { CURRENCY_CODES, type CurrencyCode } from '@/domain/cost';
import { useSetting, useUpdateSettings } from '@/state/settings';

const CURRENCY_NAMES: Record<CurrencyCode, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  JPY: 'Japanese yen',
  CNY: 'Chinese yuan',
  KRW: 'South Korean won',
  INR: 'Indian rupee',
  AUD: 'Australian dollar',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  BRL: 'Brazilian real',
  MXN: 'Mexican peso',
};

const BUTTON_HEIGHT = 34;
const BADGE_WIDTH = 48;

function CurrencyBadge({ currency }: { currency: CurrencyCode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="caption" weight="semibold" isCentered>
        {currency}
      </AppText>
    </View>
  );
}

/** Shows the currency setting and opens its picker. */
export function CurrencyButton(): ReactNode {
  const styles = useStyles();
  const currency = useSetting('currency');
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PressTarget
        label={`Currency, ${CURRENCY_NAMES[currency]}`}
        visualSize={BUTTON_HEIGHT}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" isScaleCapped>
          {currency}
        </AppText>
        <Icon name="chevron-down" size="xs" />
      </PressTarget>
      {isSheetOpen && (
        <OptionSheet
          title="Currency"
          message="Your hourly value keeps its number. Nothing is converted."
          options={CURRENCY_CODES.map((code) => ({
            value: code,
            title: CURRENCY_NAMES[code],
            leading: <CurrencyBadge currency={code} />,
          }))}
          value={currency}
          onChange={(code) => updateSettings({ currency: code })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  badge: {
    minWidth: BADGE_WIDTH,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
}));
