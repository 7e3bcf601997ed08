export { CheckInReviewScreen as default } from '@/features/check-in/CheckInReviewScreen';
