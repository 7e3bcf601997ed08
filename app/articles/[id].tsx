export { ArticleScreen as default } from '@/features/insider/ArticleScreen';
