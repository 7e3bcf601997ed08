import { DateTime } from 'luxon';
import type { Dependencies } from '../../dependencies.js';
import { TIME_ZONES } from '../../time/time-zones.js';
import type { TimeZoneList } from './schemas.js';

export function listTimeZones({ clock, config }: Dependencies): TimeZoneList {
  const items = TIME_ZONES.map((id) => {
    const now = DateTime.fromJSDate(clock.now(), { zone: id }).setLocale('en-IN');
    return {
      id,
      city: id.slice(id.lastIndexOf('/') + 1).replaceAll('_', ' '),
      name: now.offsetNameLong ?? id,
      offset: `GMT${now.toFormat('Z')}`,
    };
  });
  return {
    defaultTimeZone: config.agencyTimeZone,
    items: items.sort((first, second) => first.city.localeCompare(second.city)),
  };
}
