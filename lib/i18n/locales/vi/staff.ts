import type { Translation } from '../../translation';
import type en from '../en/staff';

export default {
  errors: {},
} satisfies Translation<typeof en>;
