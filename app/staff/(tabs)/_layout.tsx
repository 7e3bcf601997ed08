export { StaffTabs as default } from '@/features/navigation/StaffTabs';
