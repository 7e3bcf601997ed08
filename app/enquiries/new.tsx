export { EnquiryFormScreen as default } from '@/features/enquiry/EnquiryFormScreen';
