export { TalentAuditionScreen as default } from '@/features/auditions/TalentAuditionScreen';
