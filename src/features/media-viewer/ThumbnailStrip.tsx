import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { describeItem } from './media-labels';

const THUMBNAIL_WIDTH = sizes.touchTarget;
const THUMBNAIL_HEIGHT = 56;
const BORDER_WIDTH = 2;
const ITEM_WIDTH = THUMBNAIL_WIDTH + 2 * BORDER_WIDTH + 2;

interface ThumbnailStripProps {
  items: Schemas['Media'][];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({ items, activeIndex, onSelect }: ThumbnailStripProps): ReactNode {
  const listRef = useRef<FlatList>(null);
  const { width } = useWindowDimensions();
  const centeredOffset = Math.max(0, spacing.lg + (activeIndex + 0.5) * ITEM_WIDTH - width / 2);
  useEffect(() => listRef.current?.scrollToOffset({ offset: centeredOffset }), [centeredOffset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={items}
      extraData={activeIndex}
      keyExtractor={(item) => item.id}
      getItemLayout={(_data, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      windowSize={3}
      onLayout={() => listRef.current?.scrollToOffset({ offset: centeredOffset, animated: false })}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Touchable
          aria-label={`Show ${describeItem(item.kind, index, items.length).toLowerCase()}`}
          aria-selected={index === activeIndex}
          onPress={() => onSelect(index)}
          style={[styles.item, index === activeIndex && styles.activeItem]}
        >
          <RemoteImage
            image={item}
            width={THUMBNAIL_WIDTH}
            height={THUMBNAIL_HEIGHT}
            radius={radii.small}
            style={index !== activeIndex && styles.dimmed}
          >
            {item.kind === 'video' && (
              <View style={styles.playDisc}>
                <Play size={8} color={colors.textPrimary} fill={colors.textPrimary} />
              </View>
            )}
          </RemoteImage>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  item: {
    marginHorizontal: 1,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.small + BORDER_WIDTH,
    backgroundColor: colors.viewer,
  },
  activeItem: { borderColor: colors.textPrimary },
  dimmed: { opacity: 0.6 },
  playDisc: {
    position: 'absolute',
    left: 3,
    bottom: 3,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
});
