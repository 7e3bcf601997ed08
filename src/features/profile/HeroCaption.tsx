import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedTitle } from '@/components/ui/FittedTitle';
import { CAPTION_FADE_HEIGHT, PhotoCaption } from '@/components/ui/PhotoCaption';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { formatPosition } from '@/features/media-viewer/media-labels';
import { formatDivisionAndCity } from '@/features/models/divisions';
import type { ModelSummary } from '@/features/models/queries';
import type { Schemas } from '@/services/api/types';
import { formatDuration } from '@/utils/dates';

/** The height of the caption below its fade, with a one-line name. */
export const CAPTION_TEXT_HEIGHT = 90;
const LONG_NAME_LENGTH = 18;

interface HeroCaptionProps {
  model: ModelSummary;
  items: Schemas['Media'][];
  activeIndex: number;
}

function PlayPill({ durationSec }: { durationSec: number }): ReactNode {
  return (
    <View style={styles.playPill}>
      <Play size={16} color={colors.canvas} fill={colors.canvas} />
      <Text variant="bodyStrong" color="canvas">
        {formatDuration(durationSec)}
      </Text>
    </View>
  );
}

/** Covers the bottom of the gallery. Touches pass through it to the slide. */
export function HeroCaption({ model, items, activeIndex }: HeroCaptionProps): ReactNode {
  const hasSeveralItems = items.length > 1;
  const durationSec = items[activeIndex]?.durationSec;
  const itemPercent = 100 / items.length;
  return (
    <View style={styles.overlay}>
      <PhotoCaption>
        <View style={styles.content}>
          <View style={styles.overlineRow}>
            <Text variant="overline" color="accent" style={styles.overline}>
              {formatDivisionAndCity(model)}
            </Text>
            {hasSeveralItems && (
              <Text variant="overline">{formatPosition(activeIndex, items.length)}</Text>
            )}
          </View>
          <FittedTitle
            role="heading"
            variant={model.displayName.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            numberOfLines={3}
          >
            {model.displayName}
          </FittedTitle>
          <View style={styles.track}>
            {hasSeveralItems && (
              <View
                style={[
                  styles.indicator,
                  { width: `${itemPercent}%`, left: `${activeIndex * itemPercent}%` },
                ]}
              />
            )}
          </View>
        </View>
      </PhotoCaption>
      {durationSec ? <PlayPill durationSec={durationSec} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // It overlaps the next section by a point, so that no seam shows at fractional heights.
  overlay: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  overlineRow: { flexDirection: 'row', gap: spacing.md },
  overline: { flex: 1 },
  track: { height: 2, marginTop: spacing.sm, backgroundColor: colors.borderStrong },
  indicator: { height: 2, backgroundColor: colors.textPrimary },
  // Above the caption's text and away from the centre, where a face usually is.
  playPill: {
    position: 'absolute',
    top: CAPTION_FADE_HEIGHT - sizes.touchTarget - spacing.md,
    right: spacing.gutter,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.textPrimary,
  },
});
