export { EditArticleScreen as default } from '@/features/article-editor/EditArticleScreen';
