import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CANVAS_FADE, colors } from '@/constants/theme';

export const CAPTION_FADE_HEIGHT = 120;

interface PhotoCaptionProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades a photo into the canvas. `children` start below the fade, so they read on a white photo. */
export function PhotoCaption({ style, children }: PhotoCaptionProps): ReactNode {
  return (
    <View style={style}>
      <LinearGradient colors={CANVAS_FADE} style={styles.fade} />
      <LinearGradient colors={[colors.canvasOverlay, colors.canvas]} locations={[0, 0.55]}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { height: CAPTION_FADE_HEIGHT } });
