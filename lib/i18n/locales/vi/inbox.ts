import type { Translation } from '../../translation';
import type en from '../en/inbox';

export default {
  title: 'Thông báo',
  errors: {},
} satisfies Translation<typeof en>;
