import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatRange, setRangeEnd, type Range, type Scale } from './measurement-ranges';
import { RangeSlider, type Thumb } from './RangeSlider';

interface RangeFilterProps {
  label: string;
  /** The smallest and largest value on the roster. */
  rosterBounds: Schemas['Bounds'];
  scale: Scale;
  range: Range;
  onChange: (range: Range) => void;
}

/** A thumb at the end of the track leaves that end of the range open. */
export function RangeFilter({
  label,
  rosterBounds,
  scale,
  range,
  onChange,
}: RangeFilterProps): ReactNode {
  const bounds = {
    min: scale.toDisplayValue(rosterBounds.min),
    max: scale.toDisplayValue(rosterBounds.max),
  };
  const rangeText = formatRange(range, scale);
  if (bounds.min === bounds.max) return null;

  function getThumbValue(thumb: Thumb): number {
    const value = scale.toDisplayValue(range[thumb] ?? rosterBounds[thumb]);
    return Math.min(Math.max(value, bounds.min), bounds.max);
  }

  function changeEnd(thumb: Thumb, value: number): void {
    onChange(
      setRangeEnd(range, thumb, value === bounds[thumb] ? undefined : scale.toStoredValue(value)),
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color={rangeText ? 'accent' : 'textMuted'}>
          {rangeText?.replace(/^up/, 'Up') ?? `Any (${formatRange(rosterBounds, scale)})`}
        </Text>
      </View>
      <RangeSlider
        label={label.toLowerCase()}
        bounds={bounds}
        values={{ min: getThumbValue('min'), max: getThumbValue('max') }}
        step={scale.step}
        formatValue={(value) => scale.formatValue(value) + scale.suffix}
        onChange={changeEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
