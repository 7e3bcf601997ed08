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
  /** Sizes the segments by their labels, beside other content; otherwise they share the width. */
  isInline?: boolean;
}

export function SegmentedControl<Value, OptionValue extends Value>({
  options,
  value,
  onChange,
  isInline,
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
          style={[styles.touchTarget, isInline ? styles.inline : styles.equalShare]}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text
              variant="label"
              align="center"
              color={option.value === value ? 'canvas' : 'textSecondary'}
            >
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
  touchTarget: { minHeight: sizes.touchTarget, paddingVertical: 6 },
  equalShare: { flex: 1 },
  inline: { minWidth: 52 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.textPrimary },
});
