export { StaffRosterScreen as default } from '@/features/model-editing/StaffRosterScreen';
