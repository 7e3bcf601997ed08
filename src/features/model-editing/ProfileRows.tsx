import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import SquareUser from 'lucide-react-native/icons/square-user';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { MenuRow } from '@/components/ui/MenuRow';
import type { Model } from '@/features/models/queries';
import { formatCount, preventWrapping } from '@/utils/text';

function describeApprovedMedia({ media }: Model): string {
  const kindCounts = (['photo', 'video'] as const).map((kind) => {
    const count = media.filter((item) => item.status === 'approved' && item.kind === kind).length;
    // A no-break space keeps each count with its noun when the row wraps.
    return count > 0 && preventWrapping(formatCount(count, kind));
  });
  return (
    kindCounts.filter(Boolean).join(', ') ||
    (media.length ? 'Nothing approved yet' : 'Add the first photos')
  );
}

export function PortfolioRow({ model, href }: { model: Model; href: string }): ReactNode {
  const pendingCount = model.media.filter((item) => item.status === 'pending').length;
  return (
    <MenuRow
      icon={Images}
      title="Portfolio"
      subtitle={describeApprovedMedia(model)}
      accessory={pendingCount > 0 && <Badge label={`${pendingCount} pending`} tone="accent" />}
      onPress={() => router.push(href)}
    />
  );
}

export function PublicProfileRow({ model }: { model: Model }): ReactNode {
  return (
    <MenuRow
      icon={SquareUser}
      title={model.published ? 'View public profile' : 'Preview public profile'}
      onPress={() => router.push(`/models/${model.id}`)}
    />
  );
}
