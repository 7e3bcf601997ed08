import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value, OptionValue extends Value> {
  /** With a `shortLabel`, only screen readers get `label`. */
  options: readonly (Option<OptionValue> & { shortLabel?: string })[];
  value: Value;
  onChange: (value: OptionValue) => void;
}

export function SegmentedControl<Value, OptionValue extends Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value, OptionValue>): ReactNode {
  return (
    <View role="radiogroup" style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text variant="label" color={option.value === value ? 'canvas' : 'textSecondary'}>
              {option.shortLabel ?? option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radii.control,
    backgroundColor: colors.input,
  },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: 6 },
  segment: {
    flexGrow: 1,
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.textPrimary },
});
