export { EditProfileScreen as default } from '@/features/model-editing/EditProfileScreen';
