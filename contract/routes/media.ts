import { z } from 'zod';
import { ACCESS } from '../access';
import { LIMITS } from '../limits';
import type { ErrorTable } from '../problem';
import type { RouteTable } from '../route';
import { binaryOutputSchema, emptySchema, idInputSchema } from '../schemas';

/** A stored image is scaled down to fit a square with this side, in pixels. */
export const MAX_IMAGE_SIDE = 1600;

export const mediaErrors = { invalid_image: 400, too_many_pixels: 413 } as const satisfies ErrorTable;

export const mediaRoutes = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Store a JPEG, PNG or WebP image, upright and without its metadata',
    access: ACCESS.signedIn,
    status: 201,
    maxUploadBytes: LIMITS.imageBytes,
    input: emptySchema,
    output: z.object({ url: z.string() }),
  },
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: 'Download a stored image',
    access: 'public',
    input: idInputSchema,
    output: binaryOutputSchema,
  },
} satisfies RouteTable;
