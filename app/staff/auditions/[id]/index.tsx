export { StaffAuditionScreen as default } from '@/features/auditions/StaffAuditionScreen';
