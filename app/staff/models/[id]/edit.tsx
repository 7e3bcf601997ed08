export { EditModelScreen as default } from '@/features/model-editing/EditModelScreen';
