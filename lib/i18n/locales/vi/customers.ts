import type { Translation } from '../../translation';
import type en from '../en/customers';

export default {
  errors: {},
} satisfies Translation<typeof en>;
