import type { ScreenTable } from '@/lib/navigation';

export interface HeadOfficeParams {
  Catalog: undefined;
  Branches: undefined;
  Roles: undefined;
  Promotions: undefined;
  AuditLog: undefined;
}

export const headOfficeScreens: ScreenTable<HeadOfficeParams> = {};
