import { ACCESS } from '@/contract/access';
import type { ScreenTable } from '@/lib/navigation';
import { AuditLogScreen } from '../manage/audit-log';
import { BranchesScreen } from '../manage/branches';
import { CatalogScreen } from '../manage/catalog';
import { EditBranchScreen } from '../manage/edit-branch';
import { EditProductScreen } from '../manage/edit-product';
import { EditPromotionScreen } from '../manage/edit-promotion';
import { EditServiceScreen } from '../manage/edit-service';
import { GrantRoleScreen } from '../manage/grant-role';
import { PromotionsScreen } from '../manage/promotions';
import { RolesScreen } from '../manage/roles';

/** Without an id the screen adds a record. */
type EditorParams = { id?: string } | undefined;

export interface HeadOfficeParams {
  Catalog: undefined;
  EditService: EditorParams;
  EditProduct: EditorParams;
  Branches: undefined;
  EditBranch: EditorParams;
  Roles: undefined;
  GrantRole: undefined;
  Promotions: undefined;
  EditPromotion: EditorParams;
  AuditLog: undefined;
}

export const headOfficeScreens: ScreenTable<HeadOfficeParams> = {
  Catalog: { getComponent: () => CatalogScreen, path: 'catalog', access: ACCESS.admin },
  EditService: { getComponent: () => EditServiceScreen, path: 'catalog/service', access: ACCESS.admin },
  EditProduct: { getComponent: () => EditProductScreen, path: 'catalog/product', access: ACCESS.admin },
  Branches: { getComponent: () => BranchesScreen, path: 'branches', access: ACCESS.admin },
  EditBranch: { getComponent: () => EditBranchScreen, path: 'branches/edit', access: ACCESS.admin },
  Roles: { getComponent: () => RolesScreen, path: 'roles', access: ACCESS.admin },
  GrantRole: { getComponent: () => GrantRoleScreen, path: 'roles/grant', access: ACCESS.admin },
  Promotions: { getComponent: () => PromotionsScreen, path: 'promotions', access: ACCESS.admin },
  EditPromotion: { getComponent: () => EditPromotionScreen, path: 'promotions/edit', access: ACCESS.admin },
  AuditLog: { getComponent: () => AuditLogScreen, path: 'audit-log', access: ACCESS.manager },
};
