import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TitleBlock } from '@/components/ui/Header';
import type { Size } from '@/components/ui/image-source';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Skeleton, SkeletonShape } from '@/components/ui/Skeleton';
import { CANVAS_FADE, colors, radii, spacing } from '@/constants/theme';
import { formatDivisionAndCity } from '@/features/models/divisions';
import type { Model } from '@/features/models/queries';

const MAX_COVER_HEIGHT = 400;
// The title overlaps the photo by one line, so a long name extends the card and leaves the face clear.
const TITLE_OVERLAP = 48;

function useCoverSize(): Size {
  const width = useWindowDimensions().width - 2 * spacing.gutter;
  return { width, height: Math.min(width, MAX_COVER_HEIGHT) };
}

/** The model's cover with their name over it, or the name alone without a cover. */
export function CoverCard({ model }: { model: Model }): ReactNode {
  const size = useCoverSize();
  const title = <TitleBlock overline={formatDivisionAndCity(model)} title={model.displayName} />;
  if (!model.cover) return title;
  return (
    <View style={styles.card}>
      <RemoteImage image={model.cover} {...size} radius={0}>
        <View style={styles.scrim}>
          <LinearGradient colors={CANVAS_FADE} style={styles.fade} />
          <LinearGradient colors={[colors.canvasOverlay, colors.surface]} style={styles.overlap} />
        </View>
      </RemoteImage>
      <View style={styles.title}>{title}</View>
    </View>
  );
}

export function CoverCardSkeleton(): ReactNode {
  const { height } = useCoverSize();
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonShape height={height + spacing.gutter} radius={radii.card} />
      <SkeletonShape height={200} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fade: { height: 80 },
  overlap: { height: TITLE_OVERLAP },
  title: { marginTop: -TITLE_OVERLAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  skeleton: { gap: spacing.lg },
});
