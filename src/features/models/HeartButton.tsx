import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { addToShortlist, removeFromShortlist, useIsShortlisted } from '@/stores/shortlist';
import { playHaptic } from '@/utils/haptics';
import type { ModelSummary } from './queries';

interface HeartButtonProps {
  model: ModelSummary;
  /** Draws a small disc in the corner of a photo instead of a full button. */
  isOverPhoto?: boolean;
}

/** Subscribes to its own model's state, so that a tap re-renders no other card. */
export function HeartButton({ model, isOverPhoto }: HeartButtonProps): ReactNode {
  const isShortlisted = useIsShortlisted(model.id);
  const color = isShortlisted ? 'accent' : 'textPrimary';
  const label = isShortlisted
    ? `Remove ${model.displayName} from shortlist`
    : `Add ${model.displayName} to shortlist`;

  function toggleShortlisted(): void {
    playHaptic('tap');
    if (isShortlisted) removeFromShortlist(model.id);
    else addToShortlist(model);
  }

  if (!isOverPhoto) {
    return (
      <IconButton
        icon={Heart}
        label={label}
        variant="action"
        color={color}
        isFilled={isShortlisted}
        onPress={toggleShortlisted}
      />
    );
  }
  return (
    <Touchable aria-label={label} onPress={toggleShortlisted} style={styles.corner}>
      <View style={styles.disc}>
        <Heart size={18} color={colors[color]} fill={isShortlisted ? colors.accent : 'none'} />
      </View>
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  corner: {
    ...centered,
    position: 'absolute',
    top: 2,
    right: 2,
    width: sizes.input,
    height: sizes.input,
  },
  disc: {
    ...centered,
    width: 36,
    height: 36,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
