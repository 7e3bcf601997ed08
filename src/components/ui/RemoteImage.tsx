import { Image, type ImageProps, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, MOTION_DURATION_MS, radii } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/context';
import {
  getDisplayedWidthPx,
  isLandscape,
  selectVariantUrl,
  toImageSource,
  type Size,
} from './image-source';
import { LogoMark } from './LogoMark';

// Cropping favours the top of a picture, so that heads stay whole.
const CROP_TOP = '12%';
const MAX_LOGO_HEIGHT = 96;

type Fit = 'cover' | 'contain';

interface RemoteImageProps extends Size {
  /** `null`, or a video without a poster, shows the logo. */
  image: Schemas['Image'] | null;
  /** `contain` shows the whole picture over a blur of its own colours. See `getDefaultFit`. */
  fit?: Fit;
  /** The horizontal position that a crop keeps; 50 is the centre. */
  cropLeftPercent?: number;
  radius?: number;
  /** The relative URL of a smaller, already cached variant to show instead of the ThumbHash. */
  previewUrl?: string;
  priority?: ImageProps['priority'];
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** Cropping a landscape to an upright frame could remove its subject. */
function getDefaultFit(image: Size | null, frame: Size): Fit {
  return image && isLandscape(image) && !isLandscape(frame) ? 'contain' : 'cover';
}

/** Shows the smallest variant that fills `width` × `height`, fading in from the ThumbHash. */
export function RemoteImage({
  image,
  width,
  height,
  fit = getDefaultFit(image, { width, height }),
  cropLeftPercent = 50,
  radius = radii.photo,
  previewUrl,
  priority,
  accessibilityLabel,
  style,
  children,
}: RemoteImageProps): ReactNode {
  const { apiUrl } = useServices();
  const isMotionReduced = useReducedMotion();
  const url = image && selectVariantUrl(image, getDisplayedWidthPx(image, { width, height }, fit));

  function getPlaceholder(): ImageSource | undefined {
    if (previewUrl) return toImageSource(apiUrl, previewUrl);
    return image?.thumbHash ? { thumbhash: image.thumbHash } : undefined;
  }

  return (
    <View style={[styles.frame, { width, height, borderRadius: radius }, style]}>
      {fit === 'contain' && image?.thumbHash && (
        <Image
          placeholder={{ thumbhash: image.thumbHash }}
          placeholderContentFit="cover"
          accessibilityLabel=""
          style={styles.blur}
        />
      )}
      {url ? (
        <Image
          source={toImageSource(apiUrl, url)}
          recyclingKey={url.split('?')[0]}
          placeholder={getPlaceholder()}
          placeholderContentFit={fit}
          contentFit={fit}
          contentPosition={
            fit === 'cover' ? { top: CROP_TOP, left: `${cropLeftPercent}%` } : 'center'
          }
          priority={priority}
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : MOTION_DURATION_MS}
          accessible={Boolean(accessibilityLabel)}
          accessibilityLabel={accessibilityLabel ?? ''}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LogoMark height={Math.min(height * 0.36, MAX_LOGO_HEIGHT)} color="ornament" />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  blur: { position: 'absolute', inset: 0, opacity: 0.4 },
});
