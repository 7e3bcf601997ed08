import { useState, type ReactNode } from 'react';
import { Field } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Sheet } from '@/components/ui/Sheet';
import { normalizeLink } from './formatting';

const LABEL = 'Web address or email';

interface LinkSheetProps {
  onSubmit: (link: string) => void;
  onClose: () => void;
}

/** Asks for a link's address. It is open for as long as it is mounted. */
export function LinkSheet({ onSubmit, onClose }: LinkSheetProps): ReactNode {
  const [address, setAddress] = useState('');
  const [error, setError] = useState<string>();

  function submitAddress(): void {
    const link = normalizeLink(address);
    if (!link) return setError('Enter an address like example.com/page or name@example.com');
    onSubmit(link);
    onClose();
  }

  return (
    <Sheet
      title="Add a link"
      isOpen
      onClose={onClose}
      footer={<Button label="Add link" onPress={submitAddress} />}
    >
      <Field label={LABEL} error={error}>
        <Input
          aria-label={LABEL}
          placeholder="example.com/page"
          inputMode="url"
          enterKeyHint="done"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          value={address}
          hasError={Boolean(error)}
          onChangeText={(text) => {
            setAddress(text);
            setError(undefined);
          }}
          onSubmitEditing={submitAddress}
        />
      </Field>
    </Sheet>
  );
}
