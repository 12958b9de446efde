import type { Translation } from '../../translation';
import type en from '../en/news';

export default {
  errors: {},
} satisfies Translation<typeof en>;
