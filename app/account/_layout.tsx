export { PlainStack as default } from '@/features/navigation/PlainStack';
