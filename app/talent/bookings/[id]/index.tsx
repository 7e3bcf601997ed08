export { TalentBookingScreen as default } from '@/features/calendar/TalentBookingScreen';
