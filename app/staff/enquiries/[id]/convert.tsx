export { ConvertEnquiryScreen as default } from '@/features/conversion/ConvertEnquiryScreen';
