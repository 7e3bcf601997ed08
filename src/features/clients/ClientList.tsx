import Briefcase from 'lucide-react-native/icons/briefcase';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { PendingMark } from '@/features/offline/PendingMark';
import { ClientMonogram, MONOGRAM_SIZE } from './ClientMonogram';
import { useClients, type Client } from './queries';

interface ClientListProps {
  search: string;
  onPressClient: (client: Client) => void;
  /** Offered when the list is empty. */
  onAddClient?: () => void;
  /** When set, each row shows whether it is selected. */
  selectedIds?: string[];
  header?: ReactNode;
}

export function ClientList({
  search,
  onPressClient,
  onAddClient,
  selectedIds,
  header,
}: ClientListProps): ReactNode {
  const query = useClients(search);
  const clients = usePagedItems(query);

  function renderEmptyState(): ReactElement {
    const action = onAddClient && { label: 'Add a client', onPress: onAddClient };
    if (search) {
      return (
        <EmptyState
          icon={SearchX}
          title="No clients found"
          message="Search by company, contact name or email."
          action={action}
        />
      );
    }
    return (
      <EmptyState
        icon={Briefcase}
        title="No clients yet"
        message="Add the brands and studios that you work with, or convert an enquiry."
        action={action}
      />
    );
  }

  return (
    <QueryList
      query={query}
      rows={clients}
      keyExtractor={(client) => client.id}
      extraData={selectedIds}
      header={header}
      skeleton={<ListSkeleton hasThumbnails thumbnailSize={MONOGRAM_SIZE} />}
      emptyState={renderEmptyState()}
      renderItem={({ item: client }) => (
        <ListRow
          title={client.company}
          subtitle={client.contactName}
          leading={<ClientMonogram company={client.company} />}
          accessory={selectedIds && <SelectionMark isSelected={selectedIds.includes(client.id)} />}
          onPress={() => onPressClient(client)}
        >
          <PendingMark recordId={client.id} />
        </ListRow>
      )}
    />
  );
}
