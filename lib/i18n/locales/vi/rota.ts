import type { Translation } from '../../translation';
import type en from '../en/rota';

export default {
  errors: {},
} satisfies Translation<typeof en>;
