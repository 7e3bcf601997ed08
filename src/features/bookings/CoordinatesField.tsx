import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import {
  isImprecise,
  locateDevice,
  type Coordinates,
  type LocationFailure,
  type LocationResult,
} from '@/device/location';
import { useDevice } from '@/services/context';
import {
  formatCoordinates,
  isProbablySwapped,
  parseCoordinates,
  swapCoordinates,
} from './coordinates';
import type { ShootFormValues } from './shoot-form-schema';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Chhavi isn’t allowed to use this phone’s location.',
  services_off: 'Location is switched off on this phone.',
  no_fix: 'Couldn’t find your position. Try again outdoors, or paste the coordinates.',
};

function LocationResultNotice({ result }: { result: LocationResult }): ReactNode {
  const { location } = useDevice();
  if (result.status === 'located') {
    const message = 'This position is only approximate, so check-ins may show as far away.';
    return isImprecise(result.position) && <Notice tone="accent" message={message} />;
  }
  const { status } = result;
  return (
    <Notice
      tone="accent"
      message={FAILURE_MESSAGES[status]}
      action={
        status === 'no_fix'
          ? undefined
          : { label: 'Settings', onPress: () => void location.openSettings(status) }
      }
    />
  );
}

export function CoordinatesField(): ReactNode {
  const { location } = useDevice();
  const { control, setValue } = useFormContext<ShootFormValues>();
  const text = useWatch({ control, name: 'coordinates' });
  const coordinates = parseCoordinates(text);
  const isConverted = coordinates && formatCoordinates(coordinates) !== text.trim();
  const isSwapped = coordinates && isProbablySwapped(coordinates);
  const hint = isConverted
    ? `Read as ${formatCoordinates(coordinates)}`
    : 'Check-ins are measured from this point.';

  function setCoordinates(point: Coordinates): void {
    setValue('coordinates', formatCoordinates(point), { shouldDirty: true, shouldValidate: true });
  }

  const positionReading = useMutation({
    mutationFn: () => locateDevice(location),
    onSuccess(result) {
      if (result.status === 'located') setCoordinates(result.position);
    },
  });

  return (
    <>
      <TextField
        name="coordinates"
        label="Coordinates or map link"
        placeholder="26.9124, 75.7873"
        hint={isSwapped ? undefined : hint}
        autoCapitalize="none"
        autoCorrect={false}
        onChange={positionReading.reset}
      />
      {isSwapped && (
        <Notice
          tone="accent"
          icon={TriangleAlert}
          message={`This is in the ${coordinates.lat > 0 ? 'Arctic' : 'Antarctic'}. Latitude comes first.`}
          action={{ label: 'Swap', onPress: () => setCoordinates(swapCoordinates(coordinates)) }}
        />
      )}
      <Button
        label="Use this phone’s location"
        icon={LocateFixed}
        variant="secondary"
        isCompact
        isLoading={positionReading.isPending}
        onPress={positionReading.mutate}
      />
      {positionReading.data && <LocationResultNotice result={positionReading.data} />}
    </>
  );
}
