export { YourEnquiriesScreen as default } from '@/features/enquiry/YourEnquiriesScreen';
