import { use, useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { sizes, spacing } from '@/constants/theme';
import { contentStyle, FooterHeightContext, useContentBottomPadding } from '../ui/Screen';
import { ScrollToFieldContext } from './Field';

// Room under the caret for the input's padding and a two-line error.
const CARET_CLEARANCE = 72;
// Without a pinned footer, the submit button follows the last input and needs the same room.
const MIN_FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

/** The scrolling body of a form. It keeps the focused field clear of the keyboard. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const paddingBottom = useContentBottomPadding();
  const footerHeight = Math.max(use(FooterHeightContext), MIN_FOOTER_HEIGHT);

  const scrollToField = useCallback((view: View, animated: boolean) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.xxl), animated }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false} style={[contentStyle, { paddingBottom }]}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
