export { NewAuditionScreen as default } from '@/features/auditions/NewAuditionScreen';
