import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/ui/image-source';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Draft } from '@/features/uploads/drafts';
import { useDraftImageUri, useUploadPercentage } from '@/features/uploads/hooks';
import { TileButton } from './TileButton';

const IDLE_STATES = {
  waiting: { icon: Clock, color: 'textSecondary', text: 'Waiting', label: 'waiting to upload' },
  failed: { icon: RotateCw, color: 'danger', text: 'Retry', label: 'upload failed' },
  refused: { icon: CircleAlert, color: 'danger', text: 'See why', label: 'not accepted' },
} as const;

function getIdleStateName({ failure }: Draft): keyof typeof IDLE_STATES {
  if (!failure) return 'waiting';
  return failure.isRefusal ? 'refused' : 'failed';
}

interface DraftTileProps {
  draft: Draft;
  size: Size;
  onPress: () => void;
}

export function DraftTile({ draft, size, onPress }: DraftTileProps): ReactNode {
  const imageUri = useDraftImageUri(draft);
  const percentage = useUploadPercentage(draft.id);
  const { icon: Icon, color, text, label } = IDLE_STATES[getIdleStateName(draft)];
  const stateLabel = percentage === null ? label : `uploading, ${percentage}%`;

  return (
    <TileButton label={`Draft ${draft.kind}, ${stateLabel}`} onPress={onPress}>
      <View style={[styles.tile, size]}>
        {imageUri && <Image source={imageUri} cachePolicy="none" style={StyleSheet.absoluteFill} />}
        <View style={styles.veil}>
          {percentage === null ? (
            <>
              <Icon size={sizes.icon} color={colors[color]} />
              <Text variant="label" color={color} align="center">
                {text}
              </Text>
            </>
          ) : (
            <>
              <Text variant="bodyStrong">{percentage}%</Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${percentage}%` }]} />
              </View>
            </>
          )}
        </View>
      </View>
    </TileButton>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.photo, backgroundColor: colors.ornament },
  veil: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.canvasVeil,
  },
  track: {
    width: '64%',
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  bar: { flex: 1, backgroundColor: colors.accent },
});
