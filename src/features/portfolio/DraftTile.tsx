import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import type { Size } from '@/components/ui/image-source';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Draft } from '@/features/uploads/drafts';
import { useDraftImageUri, useUploadPercentage } from '@/features/uploads/hooks';
import { useUploadQueue } from '@/features/uploads/UploadQueueProvider';
import { TileButton } from './TileButton';

const IDLE_STATES = {
  waiting: { icon: Clock, color: 'textSecondary', text: 'Waiting', label: 'waiting to upload' },
  failed: { icon: RotateCw, color: 'danger', text: 'Retry', label: 'upload failed, retry' },
  refused: { icon: CircleAlert, color: 'danger', text: 'See why', label: 'not accepted' },
} as const;

function getIdleStateName({ failure }: Draft): keyof typeof IDLE_STATES {
  if (!failure) return 'waiting';
  return failure.isRefusal ? 'refused' : 'failed';
}

interface DraftTileProps {
  draft: Draft;
  size: Size;
  onShowDetails: () => void;
}

/** A tap retries a failed upload, whose details move to a corner button. */
export function DraftTile({ draft, size, onShowDetails }: DraftTileProps): ReactNode {
  const queue = useUploadQueue();
  const imageUri = useDraftImageUri(draft);
  const percentage = useUploadPercentage(draft.id);
  const idleStateName = getIdleStateName(draft);
  const hasFailed = idleStateName === 'failed';
  const { icon: Icon, color, text, label } = IDLE_STATES[idleStateName];
  const stateLabel = percentage === null ? label : `uploading, ${percentage}%`;

  return (
    <View>
      <TileButton
        label={`Draft ${draft.kind}, ${stateLabel}`}
        onPress={hasFailed ? () => queue.retry(draft.id) : onShowDetails}
      >
        <View style={[styles.tile, size]}>
          {imageUri && (
            <Image source={imageUri} cachePolicy="none" style={StyleSheet.absoluteFill} />
          )}
          <View style={styles.overlay}>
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
      {hasFailed && (
        <IconButton
          icon={Ellipsis}
          label={`Options for this draft ${draft.kind}`}
          variant="plain"
          onPress={onShowDetails}
          style={styles.options}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.photo, backgroundColor: colors.ornament },
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.canvasOverlay,
  },
  options: { position: 'absolute', top: 0, right: 0 },
  track: {
    width: '64%',
    height: 3,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.borderStrong,
  },
  bar: { flex: 1, backgroundColor: colors.accent },
});
