import type { Translation } from '../../translation';
import type en from '../en/dashboard';

export default {
  errors: {},
} satisfies Translation<typeof en>;
