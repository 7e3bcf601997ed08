import { formatDay, formatTime, toDeviceTime } from '@/utils/dates';

export interface EnteredValue {
  label: string;
  text: string;
}

/** Ids, and the states that a write's label already names. */
const HIDDEN_KEY_PATTERN = /^(id|status|reviewStatus)$|Ids?$/;
const LOCAL_TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}$/;
const INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}T.*Z$/;

/** Labels for the fields whose names do not read well when split into words. */
const FIELD_LABELS: Record<string, string> = {
  at: 'Time',
  lat: 'Latitude',
  lng: 'Longitude',
  accuracyM: 'Accuracy (m)',
  shoeEu: 'Shoe (EU)',
  displayName: 'Name',
  gstin: 'GST number',
  contactRole: 'Ask for',
  startsAt: 'Starts',
  body: 'Story',
  bring: 'What to bring',
  reminderLeadMin: 'Minutes before call',
};

/** The fields whose values are identifiers, such as `new_faces` and `America/New_York`. */
const IDENTIFIER_KEYS = ['division', 'category', 'response', 'timeZone'];

function formatIdentifier(identifier: string): string {
  return identifier.replace(/_/g, ' ').replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function toLabel(key: string): string {
  return FIELD_LABELS[key] ?? key.replace(/Cm$/, ' (cm)').replace(/[A-Z]/g, ' $&');
}

/** Collects the `text` fields of nested input, such as an article's blocks. */
function collectText(value: unknown): string {
  if (typeof value !== 'object' || value === null) return '';
  if ('text' in value && typeof value.text === 'string') return value.text;
  return Object.values(value).map(collectText).filter(Boolean).join('\n');
}

function toText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'object') return collectText(value);
  const text = String(value ?? '');
  const time = INSTANT_PATTERN.test(text)
    ? toDeviceTime(text)
    : LOCAL_TIME_PATTERN.test(text) && text;
  return time ? `${formatDay(time)}, ${formatTime(time)}` : text;
}

/** Lists what the user entered in a request body, so that a refused write can be read and copied. */
export function describeBody(body: unknown): EnteredValue[] {
  return Object.entries(body ?? {})
    .filter(([key]) => !HIDDEN_KEY_PATTERN.test(key))
    .map(([key, value]) => ({
      label: toLabel(key),
      text: IDENTIFIER_KEYS.includes(key) ? formatIdentifier(String(value)) : toText(value),
    }))
    .filter(({ text }) => text !== '');
}
