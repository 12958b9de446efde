import type { Translation } from '../../translation';
import type en from '../en/shop';

export default {
  errors: {},
} satisfies Translation<typeof en>;
