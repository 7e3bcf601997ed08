export { MediaApprovalsScreen as default } from '@/features/portfolio/MediaApprovalsScreen';
