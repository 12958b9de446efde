import type { RouteSample, RouteSamples } from './route-sample';

function createExportSample(caller: RouteSample['caller']): RouteSample {
  return { caller, outsiders: 'refused', buildInput: ({ branchId }) => ({ branchId }) };
}

export default {
  exportFinance: createExportSample('partner'),
  exportStatements: createExportSample('investor'),
  exportPayroll: createExportSample('partner'),
  exportStock: createExportSample('investor'),
  exportCustomers: createExportSample('partner'),
} satisfies RouteSamples;
