import Briefcase from 'lucide-react-native/icons/briefcase';
import type { ReactNode } from 'react';
import { PickerField } from '@/components/forms/PickerField';
import { ClientPickerSheet } from '@/features/clients/ClientPickerSheet';
import type { ClientChoice } from './shoot-form-schema';

interface ClientFieldProps {
  name: string;
  hint?: string;
  onAddClient: () => void;
}

/** Edits a `ClientChoice`, or `null`. */
export function ClientField({ onAddClient, ...fieldProps }: ClientFieldProps): ReactNode {
  return (
    <PickerField<ClientChoice | null>
      {...fieldProps}
      label="Client"
      icon={Briefcase}
      placeholder="Choose a client"
      formatValue={(client) => client?.company}
      renderPicker={({ value, onSelect, onClose }) => (
        <ClientPickerSheet
          title="Choose a client"
          selectedId={value?.id}
          onSelect={({ id, company }) => onSelect({ id, company })}
          onClose={onClose}
          onAddClient={() => {
            onClose();
            onAddClient();
          }}
        />
      )}
    />
  );
}
