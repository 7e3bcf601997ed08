export { StaffAuditionsScreen as default } from '@/features/auditions/StaffAuditionsScreen';
