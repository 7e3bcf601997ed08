import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { PhotoCaption } from '@/components/ui/PhotoCaption';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors } from '@/constants/theme';
import { getCropLeftPercent } from './crop';
import type { ArticleImage } from './types';

// The top fraction of the cover, where faces usually are. A long headline never dims it.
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
      fit="cover"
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
      <View style={styles.cover}>
        <ArticleCover {...coverProps} />
        <LinearGradient colors={[colors.canvasClear, colors.canvas]} style={styles.edgeFade} />
      </View>
      <PhotoCaption>{children}</PhotoCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  cover: { position: 'absolute', top: 0, left: 0 },
  // Hides the cover's lower edge when a long caption extends past it.
  edgeFade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 48 },
});
