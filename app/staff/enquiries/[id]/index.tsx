export { EnquiryDetailScreen as default } from '@/features/inbox/EnquiryDetailScreen';
