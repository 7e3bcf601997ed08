export { InsiderScreen as default } from '@/features/insider/InsiderScreen';
