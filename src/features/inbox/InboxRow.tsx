import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { BadgeLine } from '@/components/ui/BadgeLine';
import { ListRow } from '@/components/ui/ListRow';
import { formatModelNames, formatShoot } from '@/features/enquiry/wording';
import { ModelThumbnail } from '@/features/models/ModelRow';
import { PendingMark } from '@/features/offline/PendingMark';
import { formatTimeAgo } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import type { InboxEnquiry } from './queries';
import { ENQUIRY_STATUS_BADGES } from './statuses';

export const INBOX_THUMBNAIL_SIZE = { width: 60, height: 80 };

export function InboxRow({ enquiry }: { enquiry: InboxEnquiry }): ReactNode {
  const { id, refCode, createdAt, company, name, models, status } = enquiry;
  return (
    <ListRow
      leading={
        <ModelThumbnail model={models[0] ?? { cover: null }} width={INBOX_THUMBNAIL_SIZE.width} />
      }
      overline={joinDetails(refCode, formatTimeAgo(createdAt))}
      title={company ?? name}
      subtitle={formatShoot(enquiry)}
      onPress={() => router.push(`/staff/enquiries/${id}`)}
    >
      <BadgeLine text={formatModelNames(models)} badge={ENQUIRY_STATUS_BADGES[status]} />
      <PendingMark recordId={id} />
    </ListRow>
  );
}
