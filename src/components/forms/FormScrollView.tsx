import { useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '@/constants/theme';
import { contentStyle, useContentBottomPadding } from '../ui/Screen';
import { ScrollToFieldContext } from './Field';

// The pinned button and an error line stay visible between the focused input and the keyboard.
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.md + 48;

/** The scrolling body of a form. It keeps the focused field clear of the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const paddingBottom = useContentBottomPadding();

  const scrollToField = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xxl) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={[contentStyle, { paddingBottom }]}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
