import { useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackHeader } from '@/components/ui/Header';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useDebouncedValue } from '@/utils/use-debounced-value';
import { INBOX_THUMBNAIL_SIZE, InboxRow } from './InboxRow';
import { useEnquiries } from './queries';
import { ENQUIRY_STATUS_BADGES, ENQUIRY_STATUSES, type EnquiryStatus } from './statuses';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...ENQUIRY_STATUSES.map((value) => ({ value, label: ENQUIRY_STATUS_BADGES[value].label })),
];

const EMPTY_STATES: Record<EnquiryStatus | 'all', { title: string; message: string }> = {
  all: {
    title: 'No enquiries yet',
    message: 'Enquiries sent from the roster arrive here, and by email.',
  },
  new: { title: 'You’re all caught up', message: 'New enquiries appear here as they arrive.' },
  in_progress: {
    title: 'Nothing in progress',
    message: 'Mark an enquiry as in progress when you pick it up.',
  },
  converted: {
    title: 'None converted yet',
    message: 'Open an enquiry to convert it to a booking.',
  },
  closed: { title: 'None closed', message: 'Close an enquiry that isn’t going ahead.' },
};

export function InboxScreen(): ReactNode {
  const params = useLocalSearchParams<{ status?: string }>();
  const [status, setStatus] = useState(ENQUIRY_STATUSES.find((value) => value === params.status));
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const query = useEnquiries({ status, search: search || undefined });
  const enquiries = usePagedItems(query);

  function changeSearchText(text: string): void {
    // A caller who quotes a reference can be in any status, so a search starts across all of them.
    if (searchText === '') setStatus(undefined);
    setSearchText(text);
  }

  return (
    <Screen header={<StackHeader title="Enquiries" />}>
      <SearchBox
        value={searchText}
        onChange={changeSearchText}
        placeholder="Reference, name or company"
      />
      <ChipRow options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <QueryList
        key={`${status}:${search}`}
        query={query}
        rows={enquiries}
        keyExtractor={(enquiry) => enquiry.id}
        renderItem={({ item }) => <InboxRow enquiry={item} />}
        skeleton={<ListSkeleton hasThumbnails thumbnailSize={INBOX_THUMBNAIL_SIZE} />}
        emptyState={
          search ? (
            <EmptyState
              icon={SearchX}
              title="No enquiries found"
              message="Check the reference, or try part of a name."
            />
          ) : (
            <EmptyState icon={Inbox} {...EMPTY_STATES[status ?? 'all']} />
          )
        }
      />
    </Screen>
  );
}
