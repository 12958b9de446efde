import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import {
  dateSchema,
  emptySchema,
  idSchema,
  imageUrlSchema,
  instantSchema,
  languageSchema,
  nameSchema,
} from '../schemas';
import { roleAssignmentSchema } from './roles';

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  name: z.string(),
  birthday: dateSchema.nullable(),
  avatarUrl: z.string().nullable(),
  language: languageSchema,
  createdAt: instantSchema,
});
export type User = z.output<typeof userSchema>;

const profileSchema = userSchema.extend({ roles: z.array(roleAssignmentSchema) });
export type Profile = z.output<typeof profileSchema>;

export const profileRoutes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: "Read the caller's profile and roles",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the caller's profile",
    access: ACCESS.signedIn,
    input: z
      .object({
        name: nameSchema,
        birthday: dateSchema.nullable(),
        avatarUrl: imageUrlSchema.nullable(),
        language: languageSchema,
      })
      .partial(),
    output: profileSchema,
  },
} satisfies RouteTable;
