export { TalentPortfolioScreen as default } from '@/features/portfolio/PortfolioScreen';
