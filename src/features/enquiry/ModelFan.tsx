import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { colors, PORTRAIT_ASPECT_RATIO } from '@/constants/theme';
import type { EnquiryModel } from './enquiry-form-schema';
import { getTileUrl } from './model-tile';

/** For one, two and three models. Offsets are fractions of the front picture's width. */
const LAYOUTS = [
  [{ offset: 0, angle: 0, scale: 1 }],
  [
    { offset: -0.34, angle: -5, scale: 1 },
    { offset: 0.4, angle: 8, scale: 0.86 },
  ],
  [
    { offset: 0, angle: 0, scale: 1 },
    { offset: -0.66, angle: -9, scale: 0.84 },
    { offset: 0.66, angle: 9, scale: 0.84 },
  ],
];

interface ModelFanProps {
  models: EnquiryModel[];
  /** Of the front picture. */
  pictureWidth: number;
}

/** The first three models' covers, overlapping and rotated. */
export function ModelFan({ models, pictureWidth }: ModelFanProps): ReactNode {
  const height = pictureWidth / PORTRAIT_ASPECT_RATIO;
  const layout = LAYOUTS[Math.min(models.length, LAYOUTS.length) - 1] ?? [];
  return (
    <View aria-hidden style={[styles.fan, { height }]}>
      {layout.map(({ offset, angle, scale }, index) => {
        const cover = models[index]?.cover ?? null;
        const transform = [
          { translateX: offset * pictureWidth },
          { translateY: ((1 - scale) * height) / 3 },
          { rotate: `${angle}deg` },
          { scale },
        ];
        return (
          <View key={index} style={[styles.picture, { zIndex: layout.length - index, transform }]}>
            <RemoteImage
              image={cover}
              previewUrl={getTileUrl(cover)}
              width={pictureWidth}
              height={height}
              radius={pictureWidth / 10 + 3}
              style={styles.outline}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center' },
  picture: { position: 'absolute' },
  outline: { borderWidth: 2, borderColor: colors.canvas },
});
