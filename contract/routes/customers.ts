import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { TIERS } from '../rules/points';
import {
  createPageSchema,
  dateSchema,
  emptySchema,
  idInputSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageInputSchema,
  phoneSchema,
  reasonSchema,
  searchSchema,
} from '../schemas';
import { pointEntrySchema } from './points';

const customerSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  birthday: dateSchema.nullable(),
  avatarUrl: z.string().nullable(),
  /** False for someone found by exact phone or member code whom the branch has yet to add. */
  isListed: z.boolean(),
  pointsBalance: z.int(),
});
export type Customer = z.output<typeof customerSchema>;

const customerNoteSchema = z.object({
  id: idSchema,
  customerId: idSchema,
  branchId: idSchema,
  text: z.string(),
  authorName: z.string(),
  createdAt: instantSchema,
});
export type CustomerNote = z.output<typeof customerNoteSchema>;

/** `visitCount` and `notes` cover the caller's branches only. */
const customerProfileSchema = customerSchema.extend({
  memberCode: z.string(),
  tier: z.enum(TIERS),
  visitCount: z.int(),
  canChangePhone: z.boolean(),
  notes: z.array(customerNoteSchema),
});
export type CustomerProfile = z.output<typeof customerProfileSchema>;

export const customersErrors = {
  phone_in_use: 409,
  phone_change_needs_admin: 403,
} as const satisfies ErrorTable;

export const customersRoutes = {
  listCustomers: {
    method: 'GET',
    path: '/customers',
    summary:
      "Search the branch's customers by name or phone ending; an exact phone or member code finds anyone",
    access: ACCESS.desk,
    input: pageInputSchema.extend({
      limit: pageInputSchema.shape.limit.unwrap().default(20),
      q: searchSchema.optional(),
      branchId: idSchema.optional(),
    }),
    output: createPageSchema(customerSchema),
  },
  createCustomer: {
    method: 'POST',
    path: '/customers',
    summary: 'Add a walk-in. A known phone is only linked to the branch',
    access: ACCESS.desk,
    status: 201,
    input: z.object({ phone: phoneSchema, name: nameSchema, branchId: idSchema }),
    output: customerProfileSchema,
  },
  getCustomer: {
    method: 'GET',
    path: '/customers/:id',
    summary: "Read a customer of the caller's branches",
    access: ACCESS.desk,
    input: idInputSchema,
    output: customerProfileSchema,
  },
  listCustomerPointEntries: {
    method: 'GET',
    path: '/customers/:id/points',
    summary: "List a customer's points entries at the caller's branches, and their expiries",
    access: ACCESS.desk,
    input: pageInputSchema.extend({ id: idSchema }),
    output: createPageSchema(pointEntrySchema),
  },
  changeCustomerPhone: {
    method: 'POST',
    path: '/customers/:id/phone',
    summary: 'Correct a phone number. A partner may only for their own walk-in who never signed in',
    access: ACCESS.manager,
    input: idInputSchema.extend({ phone: phoneSchema }),
    output: customerProfileSchema,
  },
  createCustomerNote: {
    method: 'POST',
    path: '/customers/:id/notes',
    summary: "Write a branch's note on a customer",
    access: ACCESS.desk,
    status: 201,
    input: idInputSchema.extend({ branchId: idSchema, text: reasonSchema }),
    output: customerNoteSchema,
  },
  deleteCustomerNote: {
    method: 'DELETE',
    path: '/customer-notes/:id',
    summary: 'Delete a note',
    access: ACCESS.desk,
    input: idInputSchema,
    output: emptySchema,
  },
} satisfies RouteTable;
