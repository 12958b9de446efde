export default {
  export: 'Export Excel',
  fileNames: {
    finance: 'finance',
    statements: 'statements',
    payroll: 'payroll',
    stock: 'stock',
    customers: 'customers',
  },
  errors: {
    export_too_large: 'An export holds at most {{limitRows, grouped}} rows. Choose one branch or one month.',
  },
};
