import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { Text } from './Text';

// Narrower than this, only some units would fit beside their value, so none is placed there.
const MIN_INLINE_UNIT_WIDTH = 375;

export interface Figure {
  label: string;
  value: string;
  unit: string;
}

function FigureColumn({ label, value, unit }: Figure): ReactNode {
  const isUnitInline = useWindowDimensions().width >= MIN_INLINE_UNIT_WIDTH;
  return (
    <View accessible aria-label={`${label} ${value} ${unit}`} style={styles.column}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <View style={isUnitInline && styles.inline}>
        <Text variant="title">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {unit}
        </Text>
      </View>
    </View>
  );
}

/** Two large values side by side, such as a call time and a wrap time. */
export function FigurePair({ left, right }: Record<'left' | 'right', Figure>): ReactNode {
  return (
    <View style={styles.columns}>
      <FigureColumn {...left} />
      <View style={styles.rule} />
      <FigureColumn {...right} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  rule: { width: 1, backgroundColor: colors.border },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
