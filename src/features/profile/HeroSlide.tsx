import { Image } from 'expo-image';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatDuration } from '@/utils/dates';
import { isLandscape } from './gallery-items';

interface HeroSlideProps extends Size {
  image: Schemas['Image'];
  durationSec?: number | null;
  previewUrl?: string;
}

/** A portrait fills the slide. A landscape picture stays whole, over a blur of its own colours. */
export function HeroSlide({
  image,
  durationSec,
  previewUrl,
  width,
  height,
}: HeroSlideProps): ReactNode {
  const isLetterboxed = isLandscape(image);
  return (
    <View style={[styles.slide, { width, height }]}>
      {isLetterboxed && image.thumbHash && (
        <Image
          placeholder={{ thumbhash: image.thumbHash }}
          placeholderContentFit="cover"
          accessibilityLabel=""
          style={styles.blur}
        />
      )}
      <RemoteImage
        image={image}
        width={width}
        height={isLetterboxed ? (width * image.height) / image.width : height}
        radius={0}
        previewUrl={previewUrl}
      />
      {durationSec ? (
        <View style={styles.playButton}>
          <Play size={22} color={colors.textPrimary} fill={colors.textPrimary} />
          <Text variant="amount">{formatDuration(durationSec)}</Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  blur: { position: 'absolute', inset: 0, opacity: 0.45 },
  playButton: {
    position: 'absolute',
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
