export { EditBookingScreen as default } from '@/features/bookings/EditBookingScreen';
