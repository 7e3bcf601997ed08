import { normalizeSearchText } from '../../text/search.js';
import type { Enquiry } from './schemas.js';
import type { EnquiryRow } from './table.js';

export function toEnquiry(row: EnquiryRow): Enquiry {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export function buildSearchText({
  refCode,
  name,
  company,
}: Pick<EnquiryRow, 'refCode' | 'name' | 'company'>): string {
  return normalizeSearchText([refCode, name, company].join(' '));
}
