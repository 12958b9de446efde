import type { RouteSamples } from './route-sample';

const buildPost = ({ branchId }) => ({ title: 'Họp đầu tuần', body: 'Thứ Hai lúc 8:30.', branchId });

async function createPost(spa) {
  return { id: (await spa.partner.call('createNewsPost', buildPost(spa))).id };
}

export default {
  listNews: { caller: 'therapist', outsiders: 'own_data', buildInput: createPost },
  listManagedNews: { caller: 'partner', outsiders: 'own_data', buildInput: createPost },
  getNewsPost: { caller: 'receptionist', outsiders: 'refused', buildInput: createPost },
  createNewsPost: { caller: 'partner', outsiders: 'refused', buildInput: buildPost },
  updateNewsPost: {
    caller: 'partner',
    outsiders: 'refused',
    buildInput: async (spa) => ({ ...(await createPost(spa)), title: 'Họp cuối tuần' }),
  },
  withdrawNewsPost: { caller: 'partner', outsiders: 'refused', buildInput: createPost },
  markNewsRead: { caller: 'receptionist', outsiders: 'refused', buildInput: createPost },
  listNewsReaders: { caller: 'partner', outsiders: 'refused', buildInput: createPost },
} satisfies RouteSamples;
