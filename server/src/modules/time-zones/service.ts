import { IANAZone } from 'luxon';
import type { Dependencies } from '../../dependencies.js';
import { TIME_ZONES } from '../../time/time-zones.js';
import type { TimeZone, TimeZoneList } from './schemas.js';

// Naming a zone constructs an `Intl.DateTimeFormat`, which is slow. A name changes with the offset.
const zoneCache = new Map<string, TimeZone>();

function describeZone(id: string, timeMs: number): TimeZone {
  const zone = IANAZone.create(id);
  const offsetMinutes = zone.offset(timeMs);
  const cacheKey = `${id}:${offsetMinutes}`;
  const timeZone = zoneCache.get(cacheKey) ?? {
    id,
    city: id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' '),
    name: zone.offsetName(timeMs, { format: 'long', locale: 'en-IN' }) ?? id,
    offset: `GMT${zone.formatOffset(timeMs, 'narrow')}`,
  };
  zoneCache.set(cacheKey, timeZone);
  return timeZone;
}

export function listTimeZones({ clock, config }: Dependencies): TimeZoneList {
  const nowMs = clock.now().getTime();
  const items = TIME_ZONES.map((id) => describeZone(id, nowMs));
  return {
    defaultTimeZone: config.agencyTimeZone,
    items: items.sort((first, second) => first.city.localeCompare(second.city)),
  };
}
