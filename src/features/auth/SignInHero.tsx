import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { contentStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

// The hero takes the height that the form leaves, so that both fit above the tab bar.
const FORM_HEIGHT = 490;
const MIN_HEIGHT = 200;
const MAX_HEIGHT = 420;
const TITLE_OVERHANG = 28;

/** Spans the screen's width from inside a scroll view that has gutters. */
export function SignInHero({ overline, title }: Record<'overline' | 'title', string>): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, windowHeight - FORM_HEIGHT));
  return (
    <View style={[styles.hero, { minHeight: height }]}>
      <View style={styles.artwork}>
        <Image
          source={require('../../../assets/sign-in.webp')}
          contentFit="cover"
          accessible={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[colors.canvasClear, colors.canvasOverlay, colors.canvas]}
          locations={[0.52, 0.87, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text role="heading" variant="display">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    marginTop: -contentStyle.paddingTop,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  artwork: { position: 'absolute', top: 0, left: 0, right: 0, bottom: TITLE_OVERHANG },
});
