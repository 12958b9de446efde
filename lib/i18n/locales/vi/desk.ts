import type { Translation } from '../../translation';
import type en from '../en/desk';

export default {
  errors: {},
} satisfies Translation<typeof en>;
