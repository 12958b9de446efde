import { createFieldError } from '@/contract/api-error';
import type { Handlers } from '../handler';
import { getRecord, insertRecord } from '../records';

export const mediaHandlers: Handlers = {
  uploadMedia({ store, file }) {
    if (!file) throw createFieldError('file', 'required');
    const { id } = insertRecord(store.images, { bytes: file.bytes, contentType: 'image/jpeg' });
    return { url: `https://senlam.test/media/${id}` };
  },

  getMedia: ({ store, input }) => getRecord(store.images, input.id),
};
