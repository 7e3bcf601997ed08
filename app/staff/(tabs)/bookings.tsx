export { AgendaScreen as default } from '@/features/bookings/AgendaScreen';
