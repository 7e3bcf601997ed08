export { ArticleListScreen as default } from '@/features/article-editor/ArticleListScreen';
