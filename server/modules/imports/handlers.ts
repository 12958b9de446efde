import { IMPORT_HEADINGS, IMPORT_LAYOUTS, listImportFields } from '@/contract/import-columns';
import type { importsRoutes } from '@/contract/routes/imports';
import type { Handlers } from '@/server/http/handler';
import { writeWorkbook } from '@/server/spreadsheets/write-workbook';
import { getUser } from '../people/users';
import { createCourseImporter } from './importers/courses';
import { createCustomerImporter } from './importers/customers';
import { createEmployeeImporter } from './importers/employees';
import { createProductImporter } from './importers/products';
import { createStockImporter } from './importers/stock';
import { getImportProgress } from './progress';
import { runImport } from './run-import';

export const importHandlers: Handlers<typeof importsRoutes> = {
  importCustomers: {
    handleManually: (request) => runImport(request, createCustomerImporter(request.input.branchId)),
  },
  importProducts: {
    handleManually: (request) => runImport(request, createProductImporter(request.scope.userId)),
  },
  importStock: {
    handleManually: (request) =>
      runImport(request, createStockImporter(request.input.branchId, request.scope.userId)),
  },
  importEmployees: {
    handleManually: (request) =>
      runImport(request, createEmployeeImporter(request.input.branchId, request.scope)),
  },
  importCourses: {
    handleManually: (request) =>
      runImport(request, createCourseImporter(request.input.branchId, request.scope.userId)),
  },

  async getImportTemplate({ db, scope, input: { kind } }) {
    const columns = Object.fromEntries(
      listImportFields(kind).map((field) => [field, { type: 'text' as const, ...IMPORT_HEADINGS[field] }]),
    );
    const { language } = await getUser(db, scope.userId);
    return writeWorkbook({ title: IMPORT_LAYOUTS[kind].title, columns }, [], language);
  },

  getMyImportProgress: ({ db, scope }) => getImportProgress(db, scope.userId),
};
