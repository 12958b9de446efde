import type { Translation } from '../../translation';
import type en from '../en/inventory';

export default {
  errors: {},
} satisfies Translation<typeof en>;
