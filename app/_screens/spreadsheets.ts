import { ACCESS } from '@/contract/access';
import type { ImportKind } from '@/contract/import-columns';
import type { ScreenTable } from '@/lib/navigation';
import { ImportScreen } from '../manage/import';

export interface SpreadsheetsParams {
  Import: { kind?: ImportKind } | undefined;
}

export const spreadsheetsScreens: ScreenTable<SpreadsheetsParams> = {
  Import: { getComponent: () => ImportScreen, path: 'import', access: ACCESS.manager },
};
