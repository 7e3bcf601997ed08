import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { PhotoCaption } from '@/components/ui/PhotoCaption';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { getCropLeftPercent } from './crop';
import type { ArticleImage } from './types';

// A long headline extends below the cover instead of dimming this top part, where faces usually are.
const CLEAR_FRACTION = 0.42;

interface ArticleCoverProps extends Size {
  cover: ArticleImage | null;
  radius?: number;
}

/** A cover cropped around its subject. */
export function ArticleCover({ cover, ...frame }: ArticleCoverProps): ReactNode {
  return (
    <RemoteImage
      image={cover}
      cropLeftPercent={cover ? getCropLeftPercent(cover, frame) : undefined}
      {...frame}
    />
  );
}

/** A cover that fades into the canvas behind `children`. It grows when they need more height. */
export function TitledCover({
  children,
  ...coverProps
}: ArticleCoverProps & { children: ReactNode }): ReactNode {
  return (
    <View
      style={[
        styles.frame,
        { minHeight: coverProps.height, paddingTop: coverProps.height * CLEAR_FRACTION },
      ]}
    >
      <View style={StyleSheet.absoluteFill}>
        <ArticleCover {...coverProps} />
      </View>
      <PhotoCaption>{children}</PhotoCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
});
