import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { Button } from './Button';
import { Text } from './Text';

export interface Question {
  title: string;
  /** Names what is lost or changed. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True by default. */
  isDestructive?: boolean;
}

interface OpenQuestion extends Question {
  answer(isConfirmed: boolean): void;
}

type AskConfirmation = (question: Question) => Promise<boolean>;

const ConfirmationContext = createContext<AskConfirmation | null>(null);

export function useConfirmation(): AskConfirmation {
  const askConfirmation = use(ConfirmationContext);
  if (!askConfirmation) throw new Error('useConfirmation was called outside ConfirmDialogHost');
  return askConfirmation;
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  answer,
}: OpenQuestion): ReactNode {
  const insets = useSafeAreaInsets();

  // Screen readers do not announce an overlay as they do a Modal.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title} ${message}`);
  }, [title, message]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      answer(false);
      return true;
    });
    return () => subscription.remove();
  }, [answer]);

  return (
    <View
      role="alertdialog"
      aria-modal
      onAccessibilityEscape={() => answer(false)}
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.question}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => answer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
      </View>
    </View>
  );
}

/** Draws the dialog as an overlay, because iOS cannot present a Modal while a sheet's is closing. */
export function ConfirmDialogHost({ children }: { children: ReactNode }): ReactNode {
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion | null>(null);
  const askConfirmation = useCallback<AskConfirmation>((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const answer = (isConfirmed: boolean): void => {
        setOpenQuestion(null);
        resolve(isConfirmed);
      };
      setOpenQuestion({ ...question, answer });
    });
  }, []);

  return (
    <ConfirmationContext value={askConfirmation}>
      <View aria-hidden={openQuestion !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {openQuestion && <ConfirmDialog {...openQuestion} />}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  question: { gap: spacing.sm, paddingBottom: spacing.md },
});
