import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import {
  addressTextSchema,
  createPageSchema,
  createTextSchema,
  idInputSchema,
  idSchema,
  imageUrlSchema,
  nameSchema,
  noteSchema,
  pageInputSchema,
  priceSchema,
  queryBooleanSchema,
  searchSchema,
  timeSchema,
} from '../schemas';
import { SERVICE_CATEGORIES } from '../service-categories';

export const branchFieldsSchema = z.object({
  name: nameSchema,
  city: nameSchema,
  addressText: addressTextSchema,
  /** Dialled as typed: a branch may have a landline or a 1900 number. */
  phone: createTextSchema(30).regex(/^[\d\s+().-]*$/),
  openTime: timeSchema,
  closeTime: timeSchema,
  active: z.boolean(),
});
/** `searchName` is the name without case and accents, by which the catalog is sorted. */
const identityFields = { id: idSchema, searchName: z.string() };

export const branchSchema = branchFieldsSchema.extend(identityFields);
export type Branch = z.output<typeof branchSchema>;

const itemFieldsSchema = z.object({
  name: nameSchema,
  description: noteSchema,
  priceVnd: priceSchema,
  imageUrl: imageUrlSchema.nullable(),
  leading: z.boolean(),
  active: z.boolean(),
});
const itemDefaults = {
  description: noteSchema.default(''),
  imageUrl: imageUrlSchema.nullable().default(null),
  leading: z.boolean().default(false),
  active: z.boolean().default(true),
};
/** `discountPct` is today's best promotion at the requested branch, or chain-wide without one. */
const itemOutputFields = { ...identityFields, discountPct: z.number() };

const serviceFieldsSchema = itemFieldsSchema.extend({
  category: z.enum(SERVICE_CATEGORIES),
  durationMin: z.int().min(5).max(720),
});
const serviceSchema = serviceFieldsSchema.extend(itemOutputFields);
export type Service = z.output<typeof serviceSchema>;

const productFieldsSchema = itemFieldsSchema.extend({ category: nameSchema });
const productSchema = productFieldsSchema.extend(itemOutputFields);
export type Product = z.output<typeof productSchema>;

/** Only an admin receives inactive services and products; staff also receive their own inactive branches. */
const catalogQuerySchema = pageInputSchema.extend({ includeInactive: queryBooleanSchema.default(false) });

export const catalogRoutes = {
  listBranches: {
    method: 'GET',
    path: '/branches',
    summary: 'List branches by name',
    access: ACCESS.everyRole,
    input: catalogQuerySchema,
    output: createPageSchema(branchSchema),
  },
  getBranch: {
    method: 'GET',
    path: '/branches/:id',
    summary: 'Read a branch',
    access: ACCESS.signedIn,
    input: idInputSchema,
    output: branchSchema,
  },
  createBranch: {
    method: 'POST',
    path: '/branches',
    summary: 'Open a branch',
    access: ACCESS.admin,
    status: 201,
    input: branchFieldsSchema
      .partial({ phone: true, active: true })
      .refine((branch) => branch.openTime < branch.closeTime, {
        path: ['closeTime'],
        error: 'end_before_start',
      }),
    output: branchSchema,
  },
  listServices: {
    method: 'GET',
    path: '/services',
    summary: 'List services by name',
    access: ACCESS.everyRole,
    input: catalogQuerySchema.extend({ branchId: idSchema.optional() }),
    output: createPageSchema(serviceSchema),
  },
  getService: {
    method: 'GET',
    path: '/services/:id',
    summary: 'Read a service',
    access: ACCESS.signedIn,
    input: idInputSchema,
    output: serviceSchema,
  },
  createService: {
    method: 'POST',
    path: '/services',
    summary: 'Add a service to the catalog',
    access: ACCESS.admin,
    status: 201,
    input: serviceFieldsSchema.extend(itemDefaults),
    output: serviceSchema,
  },
  updateService: {
    method: 'PATCH',
    path: '/services/:id',
    summary: 'Edit or deactivate a service',
    access: ACCESS.admin,
    input: serviceFieldsSchema.partial().extend({ id: idSchema }),
    output: serviceSchema,
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'List or search products',
    access: ACCESS.everyRole,
    input: catalogQuerySchema.extend({
      branchId: idSchema.optional(),
      q: searchSchema.optional(),
      category: nameSchema.optional(),
    }),
    output: createPageSchema(productSchema),
  },
  getProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'Read a product',
    access: ACCESS.signedIn,
    input: idInputSchema.extend({ branchId: idSchema.optional() }),
    output: productSchema,
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    summary: 'Add a product to the catalog',
    access: ACCESS.admin,
    status: 201,
    input: productFieldsSchema.extend(itemDefaults),
    output: productSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Edit or deactivate a product',
    access: ACCESS.admin,
    input: productFieldsSchema.partial().extend({ id: idSchema }),
    output: productSchema,
  },
} satisfies RouteTable;
