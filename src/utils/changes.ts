/** Returns the fields of `edited` that differ from `original`: the body of a PATCH. */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(original[key as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
