import type { Translation } from '../../translation';
import type en from '../en/statements';

export default {
  errors: {},
} satisfies Translation<typeof en>;
