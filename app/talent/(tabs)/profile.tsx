export { TalentProfileScreen as default } from '@/features/model-editing/TalentProfileScreen';
