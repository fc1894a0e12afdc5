import { use, useState, type ComponentPropsWithRef, type ReactElement } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';
import { Radius, Spacing } from '@/shared/constants/layout';
import { Typography, type TextVariant } from '@/shared/constants/typography';
import { createThemedStyles, useTheme } from '@/shared/hooks/useTheme';
import { InsideBottomSheetContext } from './BottomSheet';
import { SheetTextInput } from './SheetTextInput';
import { Text } from './Text';

export interface TextInputProps extends ComponentPropsWithRef<typeof NativeTextInput> {
  /** Read by screen readers; `TextField` also shows it. */
  label: string;
  variant?: TextVariant;
}

/** A themed input without a frame. Inside a bottom sheet it lifts the sheet above the keyboard. */
export function TextInput({
  label,
  variant = 'body',
  style,
  ...props
}: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const Input = use(InsideBottomSheetContext) ? SheetTextInput : NativeTextInput;
  // A line height moves the text of a single-line input off centre on iOS.
  const { lineHeight, ...font } = Typography[variant];
  return (
    <Input
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      style={[font, styles.input, props.multiline && { lineHeight, verticalAlign: 'top' }, style]}
      {...props}
    />
  );
}

/** A framed input with its label above and its error below. */
export function TextField({
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps & { error?: string }): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {props.label}
      </Text>
      <TextInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" variant="detail" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { gap: 6 },
  frame: {
    minHeight: 52,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
    borderRadius: Radius.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 104, paddingTop: Spacing.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
