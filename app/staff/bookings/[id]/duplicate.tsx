export { DuplicateBookingScreen as default } from '@/features/bookings/DuplicateBookingScreen';
