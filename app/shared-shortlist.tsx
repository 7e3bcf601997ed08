export { SharedShortlistScreen as default } from '@/features/sharing/SharedShortlistScreen';
