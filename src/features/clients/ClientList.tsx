import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { colors, sizes } from '@/constants/theme';
import { PendingMark } from '@/features/offline/PendingMark';
import { ClientMonogram } from './ClientMonogram';
import { useClients, type Client } from './queries';

interface ClientListProps {
  search: string;
  onPressClient: (client: Client) => void;
  /** Offered when the list is empty. */
  onAddClient?: () => void;
  selectedId?: string;
  header?: ReactNode;
}

export function ClientList({
  search,
  onPressClient,
  onAddClient,
  selectedId,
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
      extraData={selectedId}
      header={header}
      skeleton={<ListSkeleton hasThumbnails />}
      emptyState={renderEmptyState()}
      renderItem={({ item: client }) => (
        <ListRow
          title={client.company}
          subtitle={client.contactName}
          leading={<ClientMonogram company={client.company} />}
          accessory={
            client.id === selectedId && (
              <Check aria-label="Selected" size={sizes.icon} color={colors.accent} />
            )
          }
          onPress={() => onPressClient(client)}
        >
          <PendingMark recordId={client.id} />
        </ListRow>
      )}
    />
  );
}
