import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { createThemedStyles, useColors } from '@/components/ui/theme';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getReadableColor, mixColors } from '@/constants/contrast';
import { radii, spacing } from '@/constants/tokens';
import { SCOPE_LABELS } from '@/domain/goalTheme';

import type { ThemeDrafts } from './useThemeDrafts';

const LIFE_PERIOD = { scope: 'life', periodKey: 'life' } as const;
const MUTED_MIX_PERCENT = 35;
/** A longer text is set smaller, so that it leaves room for the other cards. */
const MAX_TITLE_LENGTH = 80;

export function LifeThemeCard({ drafts, onFocus }: { drafts: ThemeDrafts; onFocus: () => void }): ReactNode {
  const styles = useStyles();
  const { accent, onAccent } = useColors();
  const isLargeText = useIsLargeText();
  const mutedColor = getReadableColor(mixColors(onAccent, accent, MUTED_MIX_PERCENT), accent);
  const { text, error } = drafts.getDraft(LIFE_PERIOD);
  return (
    <>
      <View style={styles.card}>
        <AppText role="heading" variant="overline" color={mutedColor} style={styles.scope}>
          {SCOPE_LABELS.life}
        </AppText>
        <TextField
          label="Life theme"
          variant={isLargeText || text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          placeholder="What do you want your life to be about?"
          placeholderTextColor={mutedColor}
          cursorColor={onAccent}
          multiline
          scrollEnabled={false}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          value={text}
          onChangeText={(newText) => drafts.changeText(LIFE_PERIOD, newText)}
          onFocus={onFocus}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.accent,
  },
  scope: { paddingHorizontal: spacing.lg },
  input: { paddingVertical: spacing.sm, color: colors.onAccent },
}));
