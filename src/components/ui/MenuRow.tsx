import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** A badge, a value or a toggle. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  /** True by default: `onPress` opens another screen. */
  hasChevron?: boolean;
  onPress?: () => void;
}

export function MenuRow({
  title,
  subtitle,
  icon: Icon,
  accessory,
  isDestructive,
  hasChevron = true,
  onPress,
}: MenuRowProps): ReactNode {
  const content = (
    <>
      {Icon && (
        <Icon size={sizes.icon} color={isDestructive ? colors.danger : colors.textSecondary} />
      )}
      <View style={styles.text}>
        <Text color={isDestructive ? 'danger' : 'textPrimary'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {accessory}
      {onPress && hasChevron && <ChevronRight size={18} color={colors.textMuted} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function MenuGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
