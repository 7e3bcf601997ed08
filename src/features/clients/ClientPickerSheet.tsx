import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { SearchSheet } from '@/components/forms/SearchSheet';
import { Button } from '@/components/ui/Button';
import { ClientList } from './ClientList';
import type { Client } from './queries';

interface ClientPickerSheetProps {
  title: string;
  selectedId?: string;
  onSelect: (client: Client) => void;
  onClose: () => void;
  /** Adds a "New client" button. */
  onAddClient?: () => void;
}

export function ClientPickerSheet({
  title,
  selectedId,
  onSelect,
  onClose,
  onAddClient,
}: ClientPickerSheetProps): ReactNode {
  return (
    <SearchSheet
      title={title}
      placeholder="Search clients"
      onClose={onClose}
      footer={
        onAddClient && (
          <Button label="New client" icon={Plus} variant="secondary" onPress={onAddClient} />
        )
      }
    >
      {(search) => (
        <ClientList
          search={search}
          selectedIds={selectedId ? [selectedId] : []}
          onPressClient={onSelect}
        />
      )}
    </SearchSheet>
  );
}
