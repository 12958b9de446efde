import type { Translation } from '../../translation';
import type en from '../en/privacy';

export default {
  errors: {},
} satisfies Translation<typeof en>;
