import { LinearGradient } from 'expo-linear-gradient';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TabBarHeightContext } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBottomClearance } from '@/components/ui/use-bottom-clearance';
import { colors, radii, sizes, spacing } from '@/constants/theme';

const MAX_BADGE_COUNT = 99;
// VoiceOver announces tabs only inside a `tabbar`, a role that Android rejects.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
// A floating bar may enter the margin above iOS's home indicator.
const INSET_OVERLAP = Platform.OS === 'ios' ? 10 : 0;

interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactNode {
  const { label, icon: Icon, badgeCount } = tab;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon size={22} color={isActive ? colors.accent : colors.textMuted} />
        {badgeCount ? (
          <View style={styles.badge}>
            <Text variant="tab" color="onAccent">
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="tab"
        color={isActive ? 'textPrimary' : 'textMuted'}
        align="center"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A tab navigator with the floating tab bar. */
export function RoleTabs({ tabs }: { tabs: Tab[] }): ReactNode {
  const bottomOffset = Math.max(useBottomClearance() - INSET_OVERLAP, spacing.md);

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
    return (
      <>
        <LinearGradient
          colors={[colors.canvasClear, colors.canvas]}
          locations={[0, 0.6]}
          style={[styles.fade, { height: bottomOffset + sizes.tabBar }]}
        />
        <View accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { bottom: bottomOffset }]}>
          {state.routes.map((route, index) => {
            const tab = tabs.find(({ name }) => name === route.name);
            const selectTab = (): void => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(route.name);
            };
            return (
              tab && (
                <TabButton
                  key={route.key}
                  tab={tab}
                  isActive={index === state.index}
                  onPress={selectTab}
                />
              )
            );
          })}
        </View>
      </>
    );
  }

  return (
    <TabBarHeightContext value={bottomOffset + sizes.tabBar}>
      <Tabs tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  // Tabs have equal widths, except that one with a long label is wider by the excess.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { minWidth: sizes.touchTarget },
  badge: {
    position: 'absolute',
    top: -5,
    left: 14,
    minWidth: 17,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1.5,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
