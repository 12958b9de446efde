/** Kinds of data that a query depends on and a write makes stale. */
export const TOPICS = [
  'addresses',
  'appointments',
  'audit',
  'bills',
  'catalog',
  'courses',
  'customers',
  'employees',
  'finance',
  'imports',
  'leave',
  'news',
  'notifications',
  'orders',
  'payslips',
  'points',
  'profile',
  'roles',
  'rota',
  'slots',
  'statements',
  'stock',
  'waitlist',
] as const;

export type Topic = (typeof TOPICS)[number];
