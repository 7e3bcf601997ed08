import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { RemoteImage } from '@/components/ui/RemoteImage';
import type { Schemas } from '@/services/api/types';
import { isLandscape } from './gallery-items';

interface HeroSlideProps extends Size {
  image: Schemas['Image'];
  previewUrl?: string;
}

/** A portrait fills the slide. A landscape picture stays whole, over a blur of its own colours. */
export function HeroSlide({ image, previewUrl, width, height }: HeroSlideProps): ReactNode {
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
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { alignItems: 'center', justifyContent: 'center' },
  blur: { position: 'absolute', inset: 0, opacity: 0.45 },
});
