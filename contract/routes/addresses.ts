import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import {
  addressTextSchema,
  createPageSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  nameSchema,
  pageInputSchema,
  phoneSchema,
} from '../schemas';

export const MAX_SAVED_ADDRESSES = 20;

const addressFieldsSchema = z.object({
  recipientName: nameSchema,
  recipientPhone: phoneSchema,
  addressText: addressTextSchema,
});
const addressSchema = addressFieldsSchema.extend({ id: idSchema });
export type Address = z.output<typeof addressSchema>;

export const addressesErrors = { too_many_addresses: 409 } as const satisfies ErrorTable;

export const addressesRoutes = {
  listMyAddresses: {
    method: 'GET',
    path: '/me/addresses',
    summary: "List the caller's delivery addresses, latest first",
    access: ACCESS.signedIn,
    input: pageInputSchema,
    output: createPageSchema(addressSchema),
  },
  createAddress: {
    method: 'POST',
    path: '/me/addresses',
    summary: 'Save a delivery address',
    access: ACCESS.signedIn,
    status: 201,
    input: addressFieldsSchema,
    output: addressSchema,
  },
  updateAddress: {
    method: 'PUT',
    path: '/me/addresses/:id',
    summary: 'Replace a saved address. Orders keep the address that they were placed with',
    access: ACCESS.signedIn,
    input: addressSchema,
    output: addressSchema,
  },
  deleteAddress: {
    method: 'DELETE',
    path: '/me/addresses/:id',
    summary: 'Delete a saved address',
    access: ACCESS.signedIn,
    input: idInputSchema,
    output: emptySchema,
  },
} satisfies RouteTable;
