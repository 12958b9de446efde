import { createCsvFile } from '@/test/support/spreadsheets';
import type { RouteSample, RouteSamples } from './route-sample';

const branchImportSample: RouteSample = {
  caller: 'partner',
  outsiders: 'refused',
  buildInput: ({ branchId }) => ({ branchId }),
  buildOptions: () => ({ file: createCsvFile('name,phone', 'Lê Bảo Anh,0900000003') }),
};

export default {
  importCustomers: branchImportSample,
  importProducts: { ...branchImportSample, caller: 'admin', outsiders: 'shared' },
  importStock: branchImportSample,
  importEmployees: branchImportSample,
  importCourses: branchImportSample,
  getImportTemplate: { caller: 'partner', outsiders: 'shared', buildInput: () => ({ kind: 'customers' }) },
  getMyImportProgress: { caller: 'partner', outsiders: 'own_data' },
} satisfies RouteSamples;
