import { CM_PER_INCH, INCHES_PER_FOOT, toWholeInches } from '@/utils/measurements';

/** A length as typed in feet and inches. Either part may be empty. */
export interface ImperialText {
  feet: string;
  inches: string;
}

/** Reads "39.5", "39,5" or "177 cm". Empty text is `null`, and anything else is `NaN`. */
export function parseDecimal(text: string): number | null {
  if (text.trim() === '') return null;
  const digits = /^\s*(\d+(?:[.,]\d*)?)\s*(?:cm)?\s*$/i.exec(text)?.[1];
  return Number(digits?.replace(',', '.'));
}

export function toImperialText(centimetreText: string, hasFeet: boolean): ImperialText {
  const lengthCm = parseDecimal(centimetreText);
  if (!lengthCm) return { feet: '', inches: centimetreText };
  const totalInches = toWholeInches(lengthCm);
  if (!hasFeet) return { feet: '', inches: String(totalInches) };
  return {
    feet: String(Math.floor(totalInches / INCHES_PER_FOOT)),
    inches: String(totalInches % INCHES_PER_FOOT),
  };
}

/** Converts to whole centimetres. Unreadable input stays unreadable, so that validation fails. */
export function toCentimetreText({ feet, inches }: ImperialText): string {
  const [feetValue, inchValue] = [parseDecimal(feet), parseDecimal(inches)];
  if (feetValue === null && inchValue === null) return '';
  const totalInches = (feetValue ?? 0) * INCHES_PER_FOOT + (inchValue ?? 0);
  if (Number.isNaN(totalInches)) return Number.isNaN(feetValue) ? feet : inches;
  return String(Math.round(totalInches * CM_PER_INCH));
}
