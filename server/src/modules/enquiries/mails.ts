import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { DateTime } from 'luxon';
import type { Config } from '../../config.js';
import { composeMail } from '../../mail/compose.js';
import type { Mail } from '../../mail/mailer.js';
import { formatCount, joinNames } from '../../text/format.js';
import type { ModelSummary } from '../models/schemas.js';
import type { EnquiryRow } from './table.js';

const USAGE_LABELS: Record<EnquiryRow['usage'], string> = {
  editorial: 'Editorial',
  commercial: 'Commercial',
  'e-commerce': 'E-commerce',
  campaign: 'Campaign',
  other: 'Other',
};

function formatShootDates({ dateFrom, dateTo }: EnquiryRow): string {
  return [...new Set([dateFrom, dateTo])]
    .map((date) => DateTime.fromISO(date, { locale: 'en-US' }).toFormat('ccc d LLL yyyy'))
    .join(' to ');
}

/** Counts unpublished models without naming them. */
function formatPublicNames(models: ModelSummary[]): string {
  const names = models.filter((model) => model.published).map((model) => model.displayName);
  const hiddenCount = models.length - names.length;
  if (hiddenCount > 0) {
    names.push(`${formatCount(hiddenCount, 'model')} no longer on our roster`);
  }
  return joinNames(names);
}

/** The recipient is unverified, so this holds none of the sender's text and cannot carry spam. */
export function composeReceiptMail(
  config: Config,
  enquiry: EnquiryRow,
  models: ModelSummary[],
): Mail {
  const agencyContacts = [config.agencyEmail, config.agencyPhone].filter(Boolean).join('\n');
  return composeMail({
    to: enquiry.email,
    subject: `We have your enquiry (${enquiry.refCode})`,
    heading: 'We have your enquiry',
    paragraphs: [
      'A booker will reply by email or phone. To add anything, contact us and quote your reference.',
    ],
    details: [
      { label: 'Reference', value: enquiry.refCode },
      { label: 'Models', value: formatPublicNames(models) },
      { label: 'Dates', value: formatShootDates(enquiry) },
      { label: 'Contact us', value: agencyContacts },
    ],
    footnote: 'If you didn’t send this enquiry, you can ignore this email.',
  });
}

export function composeStaffMail(to: string, enquiry: EnquiryRow, models: ModelSummary[]): Mail {
  const replySubject = encodeURIComponent(`Your Chhavi enquiry ${enquiry.refCode}`);
  const phone = parsePhoneNumberWithError(enquiry.phone).formatInternational();
  return composeMail({
    to,
    subject: `New enquiry from ${enquiry.company ?? enquiry.name} (${enquiry.refCode})`,
    heading: 'New enquiry',
    paragraphs: ['Open it in Chhavi to see who is free and convert it to a booking.'],
    details: [
      { label: 'Reference', value: enquiry.refCode },
      { label: 'From', value: [enquiry.name, enquiry.company].filter(Boolean).join('\n') },
      { label: 'Contact', value: `${enquiry.email}\n${phone}` },
      { label: 'Models', value: joinNames(models.map((model) => model.displayName)) },
      { label: 'Dates', value: formatShootDates(enquiry) },
      { label: 'Shoot', value: `${USAGE_LABELS[enquiry.usage]} · ${enquiry.city}` },
      ...(enquiry.budgetNote ? [{ label: 'Budget', value: enquiry.budgetNote }] : []),
      { label: 'Message', value: enquiry.message },
    ],
    action: { label: 'Reply by email', url: `mailto:${enquiry.email}?subject=${replySubject}` },
  });
}
