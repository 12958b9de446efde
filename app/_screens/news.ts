import type { ScreenTable } from '@/lib/navigation';

export interface NewsParams {
  NewsPost: { id: string };
  ManageNews: undefined;
}

export const newsScreens: ScreenTable<NewsParams> = {};
