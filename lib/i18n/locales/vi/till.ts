import type { Translation } from '../../translation';
import type en from '../en/till';

export default {
  errors: {},
} satisfies Translation<typeof en>;
