import type { Translation } from '../../translation';
import type en from '../en/head-office';

export default {
  errors: {},
} satisfies Translation<typeof en>;
