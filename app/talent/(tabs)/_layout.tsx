export { TalentTabs as default } from '@/features/navigation/TalentTabs';
