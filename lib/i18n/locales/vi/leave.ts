import type { Translation } from '../../translation';
import type en from '../en/leave';

export default {
  errors: {},
} satisfies Translation<typeof en>;
