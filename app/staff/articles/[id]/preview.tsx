export { ArticlePreviewScreen as default } from '@/features/article-editor/ArticlePreviewScreen';
