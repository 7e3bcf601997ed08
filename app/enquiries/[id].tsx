export { EnquiryStatusScreen as default } from '@/features/enquiry/EnquiryStatusScreen';
