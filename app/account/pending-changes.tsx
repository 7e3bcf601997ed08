export { PendingChangesScreen as default } from '@/features/offline/PendingChangesScreen';
