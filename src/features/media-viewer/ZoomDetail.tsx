import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toImageSource } from '@/components/ui/image-source';
import { useServices } from '@/services/context';

/** The full-size photo, drawn over its variant once the viewer zooms in. */
export function ZoomDetail({ url }: { url: string }): ReactNode {
  const { apiUrl } = useServices();
  return (
    <Image
      source={toImageSource(apiUrl, url)}
      allowDownscaling={false}
      contentFit="contain"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
