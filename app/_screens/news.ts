import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { NewsPostScreen } from '../employee/news-post';
import { ManageNewsScreen } from '../manage/news';
import { ComposeNewsScreen, EditNewsScreen } from '../manage/news-form';
import { NewsReadersScreen } from '../manage/news-readers';

export interface NewsParams {
  NewsPost: { id: string };
  ManageNews: undefined;
  ComposeNews: undefined;
  EditNews: { id: string };
  NewsReaders: { id: string };
}

export const newsScreens: ScreenTable<NewsParams> = {
  NewsPost: { component: NewsPostScreen, path: 'news/:id', access: ACCESS.staff },
  ManageNews: { component: ManageNewsScreen, path: 'manage/news', access: ACCESS.manager },
  ComposeNews: { component: ComposeNewsScreen, path: 'manage/news/new', access: ACCESS.manager },
  EditNews: { component: EditNewsScreen, path: 'news/:id/edit', access: ACCESS.manager },
  NewsReaders: { component: NewsReadersScreen, path: 'news/:id/readers', access: ACCESS.manager },
};
