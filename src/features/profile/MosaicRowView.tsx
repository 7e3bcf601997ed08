import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/theme';
import { DurationBadge } from '@/features/media-viewer/DurationBadge';
import { describeItem } from '@/features/media-viewer/media-labels';
import type { Schemas } from '@/services/api/types';
import { MOSAIC_GAP, type MosaicRow } from './mosaic-layout';

interface MosaicRowViewProps {
  row: MosaicRow;
  items: Schemas['Media'][];
  onPressItem: (index: number) => void;
}

/** Rows mount while still below the screen, so their images load after the gallery's. */
export function MosaicRowView({ row, items, onPressItem }: MosaicRowViewProps): ReactNode {
  return (
    <View style={[styles.row, { height: row.height }]}>
      {row.tiles.map(({ itemIndex, left, top, width, height }, position) => {
        const item = items[itemIndex];
        if (!item) return null;
        // Keyed by position so that FlashList can recycle the tile for another item.
        return (
          <Touchable
            key={position}
            aria-label={`Open ${describeItem(item.kind, itemIndex, items.length).toLowerCase()}`}
            onPress={() => onPressItem(itemIndex)}
            style={[styles.tile, { left, top }]}
          >
            <RemoteImage
              image={item}
              width={width}
              height={height}
              radius={radii.control}
              priority="low"
            >
              {item.durationSec !== null && <DurationBadge durationSec={item.durationSec} />}
            </RemoteImage>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.gutter, marginBottom: MOSAIC_GAP },
  tile: { position: 'absolute' },
});
