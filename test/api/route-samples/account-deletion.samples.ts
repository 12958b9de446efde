import type { RouteSamples } from './route-sample';

export default {
  getDeletionPreview: { caller: 'customer', outsiders: 'own_data' },
  deleteAccount: { caller: 'customer', outsiders: 'own_data' },
} satisfies RouteSamples;
