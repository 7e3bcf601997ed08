import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ClientList } from './ClientList';
import type { Client } from './queries';

interface ClientPickerSheetProps {
  selectedId?: string;
  onSelect: (client: Client) => void;
  onClose: () => void;
  /** Adds a "New client" button. */
  onAddClient?: () => void;
}

/** A searchable list of clients. It is open for as long as it is mounted. */
export function ClientPickerSheet({
  selectedId,
  onSelect,
  onClose,
  onAddClient,
}: ClientPickerSheetProps): ReactNode {
  return (
    <Sheet
      title="Choose a client"
      isOpen
      isFullHeight
      onClose={onClose}
      footer={
        onAddClient && (
          <Button label="New client" icon={Plus} variant="secondary" onPress={onAddClient} />
        )
      }
    >
      <ClientList selectedId={selectedId} onPressClient={onSelect} />
    </Sheet>
  );
}
