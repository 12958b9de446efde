import { z } from 'zod';
import { ACCESS } from '../access';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { emptySchema } from '../schemas';

export const accountDeletionErrors = { has_staff_role: 409 } as const satisfies ErrorTable;

export const accountDeletionRoutes = {
  getDeletionPreview: {
    method: 'GET',
    path: '/me/deletion-preview',
    summary: "Tell what deleting the caller's account would cancel or forfeit",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: z.object({
      hasStaffRole: z.boolean(),
      pointsBalance: z.int(),
      appointmentCount: z.int(),
      orderCount: z.int(),
      shippedOrderCount: z.int(),
      courseVisitCount: z.int(),
    }),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Erase the caller's personal data. Financial and order records stay, without the name",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: emptySchema,
  },
} satisfies RouteTable;
