export { TalentAuditionsScreen as default } from '@/features/auditions/TalentAuditionsScreen';
