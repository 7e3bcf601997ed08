export { StaffPortfolioScreen as default } from '@/features/portfolio/PortfolioScreen';
