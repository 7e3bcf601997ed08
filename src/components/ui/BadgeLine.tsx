import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Badge, type BadgeProps } from './Badge';
import { Text } from './Text';

/** The last line of a `ListRow`. Unlike an `accessory`, its badge leaves the title the full width. */
export function BadgeLine({ text, badge }: { text: string; badge: BadgeProps }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Badge {...badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
