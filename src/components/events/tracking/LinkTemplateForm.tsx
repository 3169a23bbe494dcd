import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/Surface';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/constants/tokens';
import {
  COMPANION_PLACEHOLDERS,
  companionLinkTemplateSchema,
  type CompanionPlaceholder,
} from '@/domain/events/companionLink';
import { useSetting, useUpdateSettings } from '@/state/settings';
import { useShowToast } from '@/state/toast';

const formSchema = z.object({ template: companionLinkTemplateSchema });

const PLACEHOLDER_DESCRIPTIONS: Record<CompanionPlaceholder, string> = {
  start: 'The start, as an ISO 8601 time in UTC',
  end: 'The end, in the same form',
  duration: 'The length in seconds',
  title: 'The event’s title',
  notes: 'The first 1,000 characters of its notes',
};

const PLACEHOLDER_COLUMN_WIDTH = 76;
const INPUT_MIN_HEIGHT = 96;

/** It stays mounted while hidden, so that switching between the trackers keeps the typed link. */
export function LinkTemplateForm({ isVisible }: { isVisible: boolean }): ReactNode {
  const savedTemplate = useSetting('companionLinkTemplate');
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const isLargeText = useIsLargeText();
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { template: savedTemplate ?? '' },
    resolver: zodResolver(formSchema),
  });
  const { field, fieldState } = useController({ control, name: 'template' });
  const isUnsaved = field.value !== (savedTemplate ?? '');
  const { discardSheet } = useDiscardGuard(isVisible && isUnsaved);

  const saveTemplate = handleSubmit(({ template }) => {
    if (!updateSettings({ companionLinkTemplate: template })) return;
    reset({ template });
    showToast('Link saved');
  });

  if (!isVisible) return null;
  return (
    <>
      <ListGroup>
        <TextField
          label="Link template"
          placeholder="mytracker://new?start={start}&end={end}&note={notes}"
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onSubmitEditing={() => void saveTemplate()}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
        <View style={styles.legend}>
          {COMPANION_PLACEHOLDERS.map((placeholder) => (
            <View key={placeholder} style={!isLargeText && styles.legendRow}>
              <AppText
                variant="label"
                weight="semibold"
                style={styles.placeholder}
              >{`{${placeholder}}`}</AppText>
              <AppText
                variant="label"
                weight="regular"
                tone="mutedText"
                style={!isLargeText && styles.description}
              >
                {PLACEHOLDER_DESCRIPTIONS[placeholder]}
              </AppText>
            </View>
          ))}
        </View>
      </ListGroup>
      <ActionButton
        label="Save link"
        isDisabled={savedTemplate !== null && !isUnsaved}
        onPress={() => void saveTemplate()}
      />
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: INPUT_MIN_HEIGHT },
  legend: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  legendRow: { flexDirection: 'row', gap: spacing.sm },
  placeholder: { minWidth: PLACEHOLDER_COLUMN_WIDTH },
  description: { flex: 1 },
});
