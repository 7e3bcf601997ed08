export { EditAuditionScreen as default } from '@/features/auditions/EditAuditionScreen';
