export { TalentStack as default } from '@/features/navigation/TalentStack';

export const unstable_settings = { anchor: '(tabs)' };
