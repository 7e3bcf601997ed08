import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  createContext,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from '../ui/Text';

/** Scrolls the enclosing form to a field's view. */
export const ScrollToFieldContext = createContext<((view: View, animated: boolean) => void) | null>(
  null,
);

export interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
}

interface FieldProps extends Partial<FieldLabelProps> {
  error?: string;
  /** react-hook-form's `field.ref`. Its `focus` scrolls the whole field into view. */
  focusRef?: Ref<{ focus(): void }>;
  /** The input that then takes keyboard focus. Without one, the keyboard closes. */
  inputRef?: RefObject<TextInput | null>;
  children: ReactNode;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <CircleAlert size={16} color={colors.danger} style={styles.errorIcon} />
      <Text variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  focusRef,
  inputRef,
  children,
}: FieldProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  useImperativeHandle(focusRef, () => ({
    focus: () => setFocusRequestCount((count) => count + 1),
  }));

  // `focus` is called before the error renders, so an effect scrolls once the error has a layout.
  useEffect(() => {
    if (focusRequestCount === 0) return;
    const input = inputRef?.current;
    // KeyboardAwareScrollView measures an input as it gains focus, so that scroll is not animated.
    if (viewRef.current) scrollToField?.(viewRef.current, !input);
    if (input) input.focus();
    else Keyboard.dismiss();
  }, [focusRequestCount, inputRef, scrollToField]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? (
        <Text variant="label">
          {label}
          {isOptional && (
            <Text variant="caption" color="textMuted">
              {'  '}Optional
            </Text>
          )}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.sm - 2 },
  errorIcon: { marginTop: 2 },
  errorText: { flex: 1 },
});
