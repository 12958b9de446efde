import type { Translation } from '../../translation';
import type en from '../en/waitlist';

export default {
  errors: {},
} satisfies Translation<typeof en>;
