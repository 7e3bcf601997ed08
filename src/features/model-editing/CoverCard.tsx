import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TitleBlock } from '@/components/ui/Header';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDivisionAndCity } from '@/features/models/divisions';
import type { Model } from '@/features/models/queries';

const MAX_COVER_HEIGHT = 320;

function useCoverSize(): { width: number; height: number } {
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  return { width, height: Math.min(width, MAX_COVER_HEIGHT) };
}

/** The model's cover with their name over it, or the name alone without a cover. */
export function CoverCard({ model }: { model: Model }): ReactNode {
  const size = useCoverSize();
  const title = <TitleBlock overline={formatDivisionAndCity(model)} title={model.displayName} />;
  if (!model.cover) return title;
  return (
    <RemoteImage image={model.cover} {...size} radius={radii.card}>
      <LinearGradient
        colors={[colors.canvasClear, colors.canvasOverlay, colors.surface]}
        locations={[0, 0.42, 1]}
        style={styles.scrim}
      >
        {title}
      </LinearGradient>
    </RemoteImage>
  );
}

export function CoverCardSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonShape {...useCoverSize()} radius={radii.card} />
      <SkeletonShape height={200} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    paddingTop: 48,
  },
  skeleton: { gap: spacing.lg },
});
