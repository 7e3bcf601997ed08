import { createContext, use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { useBottomClearance } from './use-bottom-clearance';
import { RefreshOffsetContext, useQueryRefresh, type RefreshableQuery } from './use-query-refresh';

/** The height that the floating tab bar covers; 0 outside a tab root. */
export const TabBarHeightContext = createContext(0);

/** The height of the pinned footer above an open keyboard; 0 without a footer. */
export const FooterHeightContext = createContext(0);

export const ContentBottomPaddingContext = createContext<number>(spacing.xl);

/** The padding that lets a scroll view's last row clear the tab bar or the home indicator. */
export function useContentBottomPadding(): number {
  return use(ContentBottomPaddingContext);
}

interface ScreenProps {
  header?: ReactNode;
  /** The main action, pinned above the safe area, the tab bar and the keyboard. */
  footer?: ReactNode;
  /** Lets the content run under the status bar. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, isFullBleed, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  const coveredHeight = tabBarHeight || insets.bottom;
  const bottomClearance = useBottomClearance();
  const footerPadding = tabBarHeight ? tabBarHeight + spacing.md : bottomClearance;
  const keyboardOverlap = footerPadding - spacing.md;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      {header}
      <ContentBottomPaddingContext value={spacing.xl + (footer ? 0 : coveredHeight)}>
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <RefreshOffsetContext value={isFullBleed ? insets.top : 0}>
            <View style={styles.body}>{children}</View>
          </RefreshOffsetContext>
        </FooterHeightContext>
      </ContentBottomPaddingContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: keyboardOverlap }}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height - keyboardOverlap)
          }
          style={[
            styles.footer,
            !tabBarHeight && styles.ruledFooter,
            { paddingBottom: footerPadding },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

interface ScrollContentProps {
  /** Refetched by pull to refresh and on focus. */
  query?: RefreshableQuery;
  children: ReactNode;
}

/** The scrolling body of a `Screen`, with gutters and a gap between its children. */
export function ScrollContent({ query, children }: ScrollContentProps): ReactNode {
  const refreshControl = useQueryRefresh(query);
  const paddingBottom = useContentBottomPadding();
  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

export const contentStyle = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.xs,
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.canvas,
  },
  ruledFooter: { borderTopWidth: 1, borderTopColor: colors.border },
});
