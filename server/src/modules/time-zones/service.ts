import { IANAZone } from 'luxon';
import type { Dependencies } from '../../dependencies.js';
import { TIME_ZONES } from '../../time/time-zones.js';
import type { TimeZoneList } from './schemas.js';

// Constructing an `Intl.DateTimeFormat` for every zone is too slow to repeat for each request.
const zoneNameCache = new Map<string, string>();

/** Returns the name that holds all year: "Eastern Time", not "Eastern Standard Time". */
function getGenericName(timeZone: string): string {
  const cachedName = zoneNameCache.get(timeZone);
  if (cachedName) return cachedName;
  const format = new Intl.DateTimeFormat('en-IN', { timeZone, timeZoneName: 'longGeneric' });
  const name =
    format.formatToParts().find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
  zoneNameCache.set(timeZone, name);
  return name;
}

export function listTimeZones({ clock, config }: Dependencies): TimeZoneList {
  const nowMs = clock.now().getTime();
  const items = TIME_ZONES.map((id) => ({
    id,
    city: id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' '),
    name: getGenericName(id),
    offset: `GMT${IANAZone.create(id).formatOffset(nowMs, 'narrow')}`,
  }));
  return {
    defaultTimeZone: config.agencyTimeZone,
    items: items.sort((first, second) => first.city.localeCompare(second.city)),
  };
}
