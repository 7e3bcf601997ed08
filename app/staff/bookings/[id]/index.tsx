export { BookingScreen as default } from '@/features/bookings/BookingScreen';
