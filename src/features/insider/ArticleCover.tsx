import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors } from '@/constants/theme';
import { getCropLeftPercent } from './crop';
import type { ArticleImage } from './types';

const FADE_HEIGHT = 110;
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
      <LinearGradient colors={[colors.canvasClear, colors.canvasVeil]} style={styles.fade} />
      <LinearGradient colors={[colors.canvasVeil, colors.canvas]} locations={[0, 0.55]}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  fade: { height: FADE_HEIGHT },
});
