import type { Translation } from '../../translation';
import type en from '../en/spreadsheets';

export default {
  errors: {},
} satisfies Translation<typeof en>;
