export { VisitorTabs as default } from '@/features/navigation/VisitorTabs';
