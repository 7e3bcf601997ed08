import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/constants/theme';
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
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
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
      {/* The fade hints at further chips when one happens to end at the screen's edge. */}
      <LinearGradient
        colors={[colors.canvasClear, colors.canvas]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.gutter,
    pointerEvents: 'none',
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
