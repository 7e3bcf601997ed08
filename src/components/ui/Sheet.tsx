import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '@/constants/theme';
import { IconButton } from './IconButton';
import { ContentBottomPaddingContext } from './Screen';
import { Text } from './Text';
import { useBottomClearance } from './use-bottom-clearance';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Takes the full height and leaves scrolling and gutters to `children`, for a searchable list. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  isFullHeight,
  footer,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  // Without a footer, a list scrolls under the home indicator and pads its own end.
  const listClearance = isFullHeight && !footer ? bottomClearance : 0;
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android, a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={spacing.md - bottomClearance}
          style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              { paddingBottom: bottomClearance - listClearance },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </View>
            {isFullHeight ? (
              <ContentBottomPaddingContext value={spacing.lg + listClearance}>
                <View style={styles.fullHeight}>{children}</View>
              </ContentBottomPaddingContext>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? (
              <View style={[styles.footer, isFullHeight && styles.ruledFooter]}>{footer}</View>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingLeft: spacing.gutter,
    paddingBottom: spacing.md,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  ruledFooter: { borderTopWidth: 1, borderTopColor: colors.border },
});
