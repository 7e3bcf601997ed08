import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({ activeCount, onPress }: FilterButtonProps): ReactNode {
  const isActive = activeCount > 0;
  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={isActive ? `Filters, ${activeCount} active` : 'Filters'}
        variant="field"
        color={isActive ? 'accent' : 'textPrimary'}
        onPress={onPress}
      />
      {isActive && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" color="onAccent" align="center">
            {activeCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
