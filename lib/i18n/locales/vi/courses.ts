import type { Translation } from '../../translation';
import type en from '../en/courses';

export default {
  errors: {},
} satisfies Translation<typeof en>;
