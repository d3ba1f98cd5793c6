export { ArticleScreen as default } from '../../src/features/learn/ArticleScreen';
