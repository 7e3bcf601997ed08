import type { Schemas } from '@/services/api/types';
import { formatDay, formatTime, toDeviceTime } from '@/utils/dates';

export interface EnteredValue {
  label: string;
  text: string;
}

/** Ids, the states that a write's label already names, and flags that the user never sets. */
const HIDDEN_KEY_PATTERN = /^(id|status|reviewStatus|mocked)$|Ids?$/;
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
  rate: 'Rate in rupees',
  startsAt: 'Starts',
  body: 'Story',
  bring: 'What to bring',
  remindersOn: 'Reminders',
  reminderLeadMin: 'Minutes before call',
};

/** The fields whose values are identifiers, such as `new_faces` and `America/New_York`. */
const IDENTIFIER_KEYS = ['division', 'category', 'response', 'timeZone'];

/** A time zone is named by its city, as in the picker. */
function formatIdentifier(identifier: string): string {
  return identifier
    .slice(identifier.lastIndexOf('/') + 1)
    .replace(/_/g, ' ')
    .replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function formatLabel(key: string): string {
  return FIELD_LABELS[key] ?? key.replace(/Cm$/, ' (cm)').replace(/[A-Z]/g, ' $&');
}

function joinSpans(spans: Schemas['ArticleSpan'][]): string {
  return spans.map((span) => span.text).join('');
}

function getBlockLines(block: Schemas['ArticleBlock']): string[] {
  if (block.type === 'image') return [block.caption];
  if (block.type === 'list') return block.items.map(joinSpans);
  const text = joinSpans(block.spans);
  return block.type === 'quote' ? [text, block.attribution] : [text];
}

function formatDayAndTime(time: string): string {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

function formatValue(key: string, value: unknown): string {
  if (key === 'body') {
    return (value as Schemas['ArticleBlock'][]).flatMap(getBlockLines).filter(Boolean).join('\n');
  }
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  const text = String(value ?? '');
  if (IDENTIFIER_KEYS.includes(key)) return formatIdentifier(text);
  if (INSTANT_PATTERN.test(text)) return formatDayAndTime(toDeviceTime(text));
  return LOCAL_TIME_PATTERN.test(text) ? formatDayAndTime(text) : text;
}

/** Lists what the user entered in a request body, so that a refused write can be read and copied. */
export function describeBody(body: unknown): EnteredValue[] {
  return Object.entries(body ?? {})
    .filter(([key]) => !HIDDEN_KEY_PATTERN.test(key))
    .map(([key, value]) => ({ label: formatLabel(key), text: formatValue(key, value) }))
    .filter(({ text }) => text !== '');
}
