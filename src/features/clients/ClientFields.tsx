import type { ReactNode } from 'react';
import { EMAIL_INPUT, PHONE_INPUT, TextField } from '@/components/forms/TextField';

interface ClientFieldsProps {
  /** Locates the client within a larger form: "client.". */
  namePrefix?: string;
}

/**
 * The inputs of `clientFormSchema`, apart from `notes`. Autofill is off because it would offer the
 * booker's own details.
 */
export function ClientFields({ namePrefix = '' }: ClientFieldsProps): ReactNode {
  return (
    <>
      <TextField
        name={`${namePrefix}company`}
        label="Company"
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        name={`${namePrefix}contactName`}
        label="Contact name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField name={`${namePrefix}email`} label="Email" {...EMAIL_INPUT} autoComplete="off" />
      <TextField name={`${namePrefix}phone`} label="Phone" {...PHONE_INPUT} autoComplete="off" />
      <TextField
        name={`${namePrefix}gstin`}
        label="GST number"
        isOptional
        placeholder="15 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
