import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE, spacing, textVariants, type TextVariant } from '@/constants/tokens';

import { FieldError } from './FieldError';
import { useColors } from './theme';

interface TextFieldProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  variant?: TextVariant;
  error?: string;
  /** The default padding suits a field that is a row of a `Surface`. */
  containerStyle?: StyleProp<ViewStyle>;
  /** Makes the surrounding `ModalSheet` rise above the keyboard. */
  isInSheet?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  variant = 'body',
  error,
  containerStyle,
  isInSheet,
  cursorColor,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const Input = isInSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  // A line height misaligns single-line input on iOS.
  const { lineHeight, ...textStyle } = textVariants[variant];
  return (
    <View style={[styles.container, containerStyle]}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        cursorColor={cursorColor ?? colors.accent}
        // iOS takes the cursor's color from here. Android would draw an opaque highlight over the text.
        selectionColor={Platform.OS === 'ios' ? (cursorColor ?? colors.accent) : undefined}
        keyboardAppearance={colors.scheme}
        {...inputProps}
        style={[
          styles.input,
          textStyle,
          inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
          { color: colors.text },
          style,
        ]}
      />
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  input: {
    minHeight: MIN_TARGET_SIZE + spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingBottom: spacing.sm },
});
