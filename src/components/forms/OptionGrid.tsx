import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, type ColorName } from '@/constants/theme';
import type { Option } from '../ui/Chip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface GridOption<Value> extends Option<Value> {
  isDisabled?: boolean;
}

interface OptionGridProps<Value> {
  options: GridOption<Value>[];
  columnCount: number;
  value: Value;
  onChange: (value: Value) => void;
}

function getLabelColor(isSelected: boolean, isDisabled?: boolean): ColorName {
  if (isSelected) return 'canvas';
  return isDisabled ? 'ornament' : 'textPrimary';
}

/** A single choice among short labels. The rows spread over the parent's free height. */
export function OptionGrid<Value>({
  options,
  columnCount,
  value,
  onChange,
}: OptionGridProps<Value>): ReactNode {
  // Rounding down keeps a full row from wrapping.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width }, isSelected && styles.selectedCell]}
          >
            <Text color={getLabelColor(isSelected, option.isDisabled)}>{option.label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedCell: { backgroundColor: colors.textPrimary },
});
