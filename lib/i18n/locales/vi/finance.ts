import type { Translation } from '../../translation';
import type en from '../en/finance';

export default {
  errors: {},
} satisfies Translation<typeof en>;
