import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { Sharing } from '@/device/device-services';
import type { ModelSummary } from '@/features/models/queries';
import { useDevice, useServices } from '@/services/context';
import { formatCount } from '@/utils/text';
import { createModelLink, createShortlistLink, MAX_SHARED_MODELS } from './links';

function useShareLink(): Sharing['shareLink'] {
  const { sharing, toast } = useDevice();
  return (link) =>
    sharing.shareLink(link).catch(() => toast.show('Couldn’t open sharing. Please try again.'));
}

interface ShareModelButtonProps {
  model: ModelSummary;
  isOverPhoto?: boolean;
}

/** An unpublished model has no public page, so it renders nothing. */
export function ShareModelButton({ model, isOverPhoto }: ShareModelButtonProps): ReactNode {
  const { apiUrl } = useServices();
  const shareLink = useShareLink();
  if (!model.published) return null;
  return (
    <IconButton
      icon={Share}
      label="Share profile"
      variant={isOverPhoto ? 'overlay' : 'round'}
      onPress={() =>
        void shareLink({
          title: `${model.displayName} · Chhavi`,
          url: createModelLink(apiUrl, model.id),
        })
      }
    />
  );
}

export function ShareShortlistButton({ modelIds }: { modelIds: string[] }): ReactNode {
  const { apiUrl, device } = useServices();
  const shareLink = useShareLink();

  function shareShortlist(): void {
    if (modelIds.length > MAX_SHARED_MODELS) {
      device.toast.show(
        `A link holds up to ${MAX_SHARED_MODELS} models. Remove a few to share it.`,
      );
      return;
    }
    const title = `A shortlist of ${formatCount(modelIds.length, 'model')} · Chhavi`;
    void shareLink({ title, url: createShortlistLink(apiUrl, modelIds) });
  }

  return (
    <IconButton icon={Share} label="Share shortlist" variant="action" onPress={shareShortlist} />
  );
}
