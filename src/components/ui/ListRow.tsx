import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleLineCount?: number;
  overline?: string;
  subtitle?: string;
  /** A thumbnail or an icon. */
  leading?: ReactNode;
  /** A badge or another element that is not itself pressable. */
  accessory?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A record in a list, ruled underneath. */
export function ListRow({
  title,
  titleLineCount = 2,
  overline,
  subtitle,
  leading,
  accessory,
  children,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {overline ? (
          <Text variant="overline" color="textMuted" numberOfLines={1}>
            {overline}
          </Text>
        ) : null}
        <Text variant="heading" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
});
