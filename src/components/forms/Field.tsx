import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from '../ui/Text';

/** Scrolls the enclosing form to a field's view. */
export const ScrollToFieldContext = createContext<((view: View) => void) | null>(null);

export interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
}

interface FieldProps extends FieldLabelProps {
  error?: string;
  /** react-hook-form's `field.ref`, for a control that cannot take keyboard focus. */
  focusRef?: Ref<{ focus(): void }>;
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
  children,
}: FieldProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(focusRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) scrollToField?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="caption" color="textMuted">
            {'  '}Optional
          </Text>
        )}
      </Text>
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
