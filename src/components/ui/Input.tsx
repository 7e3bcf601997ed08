import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors, fonts, radii, sizes, spacing, typography } from '@/constants/theme';

// Android paints the selection in exactly this colour, whereas iOS makes it translucent.
const SELECTION_COLOR = Platform.OS === 'android' ? colors.accentBorder : colors.accent;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function Input({
  leading,
  trailing,
  hasError,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.container,
        isFocused && inputStyles.focused,
        hasError && inputStyles.invalid,
        containerStyle,
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={SELECTION_COLOR}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        maxFontSizeMultiplier={2}
        style={[styles.input, props.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** Shared with controls that look like an input. */
export const inputStyles = StyleSheet.create({
  container: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accentBorder },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  // A line height misaligns a single-line input on iOS, so only the multiline style sets one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    fontFamily: fonts.sans,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
