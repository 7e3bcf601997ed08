/** "1 model", "2 models" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Women · Mumbai"; absent parts are skipped. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Meher, Tara and Kabir" */
export function joinNames(names: string[]): string {
  if (names.length < 2) return names.join('');
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

/** Keeps `text` on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
