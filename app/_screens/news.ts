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
  NewsPost: { getComponent: () => NewsPostScreen, path: 'news/:id', access: ACCESS.staff },
  ManageNews: { getComponent: () => ManageNewsScreen, path: 'manage/news', access: ACCESS.manager },
  ComposeNews: { getComponent: () => ComposeNewsScreen, path: 'manage/news/new', access: ACCESS.manager },
  EditNews: { getComponent: () => EditNewsScreen, path: 'news/:id/edit', access: ACCESS.manager },
  NewsReaders: { getComponent: () => NewsReadersScreen, path: 'news/:id/readers', access: ACCESS.manager },
};
