import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ADDRESS_INPUT, TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/SectionLabel';
import { formatCoordinates } from './coordinates';
import { CoordinatesField } from './CoordinatesField';
import { LocationPickerSheet } from './LocationPickerSheet';
import type { BookingLocation } from './queries';
import type { ShootFormValues } from './shoot-form-schema';

export function ShootLocationSection(): ReactNode {
  const { setValue } = useFormContext<ShootFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function fillLocation(location: BookingLocation): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('locationName', location.locationName, options);
    setValue('address', location.address, options);
    setValue('coordinates', formatCoordinates(location), options);
    setValue('timeZone', location.timeZone, options);
    setIsPickerOpen(false);
  }

  return (
    <Section
      title="Where"
      accessory={
        <Button label="Used before" icon={History} variant="link" isCompact onPress={openPicker} />
      }
    >
      <TextField name="locationName" label="Location name" placeholder="Studio or venue" />
      <TextField name="address" label="Address" {...ADDRESS_INPUT} />
      <CoordinatesField />
      {isPickerOpen && (
        <LocationPickerSheet onSelect={fillLocation} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
