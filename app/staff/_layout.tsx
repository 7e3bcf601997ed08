export { PlainStack as default } from '@/features/navigation/PlainStack';

export const unstable_settings = { anchor: '(tabs)' };
