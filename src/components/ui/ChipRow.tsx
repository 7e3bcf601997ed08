import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Chip, type Option } from './Chip';

// How much of the preceding chip stays visible when the selected one scrolls into view.
const LEADING_MARGIN = 112;

interface ChipRowProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling single-choice filter that spans the screen's width. */
export function ChipRow<Value>({ options, value, onChange }: ChipRowProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());

  function scrollToChip(chipValue: Value, animated: boolean): void {
    const x = Math.max(0, (chipOffsets.current.get(chipValue) ?? 0) - LEADING_MARGIN);
    scrollRef.current?.scrollTo({ x, animated });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onLayout={({ nativeEvent }) => {
            chipOffsets.current.set(option.value, nativeEvent.layout.x);
            if (option.value === value) scrollToChip(value, false);
          }}
          onPress={() => {
            onChange(option.value);
            scrollToChip(option.value, true);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
