export { StaffModelScreen as default } from '@/features/model-editing/StaffModelScreen';
