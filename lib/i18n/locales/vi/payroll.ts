import type { Translation } from '../../translation';
import type en from '../en/payroll';

export default {
  errors: {},
} satisfies Translation<typeof en>;
