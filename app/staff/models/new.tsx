export { NewModelScreen as default } from '@/features/model-editing/NewModelScreen';
