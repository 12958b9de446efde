import { z } from 'zod';
import type { RouteTable } from '../route';
import { emptySchema } from '../schemas';

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the server can reach its database',
    access: 'public',
    input: emptySchema,
    output: z.object({ status: z.literal('ok') }),
  },
} satisfies RouteTable;
