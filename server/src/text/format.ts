const listFormat = new Intl.ListFormat('en-IN');

/** "1 model", "2 models" */
export function formatCount(count: number, singular: string): string {
  return `${count} ${singular}${count === 1 ? '' : 's'}`;
}

/** "Meher, Tara and Kabir" */
export function joinNames(names: string[]): string {
  return listFormat.format(names);
}
