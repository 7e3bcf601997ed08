const READING_TIMEOUT_MS = 15_000;
const MAX_USABLE_ACCURACY_M = 200;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Position extends Coordinates {
  /** The radius of uncertainty, if the phone reports one. */
  accuracyM: number | null;
  /** It came from a mock location app. Only Android reports this. */
  mocked: boolean;
}

/** A labelled pin, or an address that has no coordinates and is left to the map app to find. */
export type MapDestination = (Coordinates & { locationName: string }) | { addressQuery: string };

export type LocationAccess = 'granted' | 'denied' | 'services_off';
export type LocationFailure = 'denied' | 'services_off' | 'no_fix';
export type LocationResult =
  { status: 'located'; position: Position } | { status: LocationFailure };

export interface LocationProvider {
  /** Shows the system prompt if it is still available. */
  requestAccess(): Promise<LocationAccess>;
  /** Takes one reading. It may reject or never settle, so screens call `locateDevice`. */
  readPosition(): Promise<Position>;
  /** Opens the system settings that resolve `access`. */
  openSettings(access: Exclude<LocationAccess, 'granted'>): Promise<void>;
  /** Shows `destination` in the phone's map app. Rejects when the phone has none. */
  openMap(destination: MapDestination): Promise<void>;
}

/** Resolves `null` when the reading fails or exceeds `READING_TIMEOUT_MS`. */
function readPositionWithTimeout(provider: LocationProvider): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), READING_TIMEOUT_MS);
    provider
      .readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

function getUncertaintyM(position: Position): number {
  return position.accuracyM ?? Infinity;
}

export function isImprecise(position: Position): boolean {
  return getUncertaintyM(position) > MAX_USABLE_ACCURACY_M;
}

/** Asks for access and takes one reading, or the better of two when the first is imprecise. */
export async function locateDevice(provider: LocationProvider): Promise<LocationResult> {
  const access = await provider.requestAccess().catch(() => 'no_fix' as const);
  if (access !== 'granted') return { status: access };

  const first = await readPositionWithTimeout(provider);
  if (!first) return { status: 'no_fix' };
  if (!isImprecise(first)) return { status: 'located', position: first };

  const second = await readPositionWithTimeout(provider);
  const isSecondBetter = second !== null && getUncertaintyM(second) < getUncertaintyM(first);
  return { status: 'located', position: isSecondBetter ? second : first };
}
