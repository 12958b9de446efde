import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { emptySchema, idInputSchema, idSchema, instantSchema, noteSchema } from '../schemas';

const treatmentNoteSchema = z.object({
  appointmentId: idSchema,
  visitAt: instantSchema,
  authorName: z.string(),
  text: z.string(),
});
export type TreatmentNote = z.output<typeof treatmentNoteSchema>;

/** `givenAt` is null without consent. */
const consentSchema = z.object({ givenAt: instantSchema.nullable() });
export type TreatmentConsent = z.output<typeof consentSchema>;

export const treatmentNoteRoutes = {
  getTreatmentNotes: {
    method: 'GET',
    path: '/appointments/:id/treatment-notes',
    summary: "Read a course's notes up to this visit, as the visit's customer or therapist",
    access: ['customer', 'employee'],
    input: idInputSchema,
    output: z.object({ hasConsent: z.boolean(), notes: z.array(treatmentNoteSchema) }),
  },
  saveTreatmentNote: {
    method: 'PUT',
    path: '/appointments/:id/treatment-note',
    summary: "Write the note of one's completed visit. `recordsConsent` records consent given in person",
    access: ACCESS.employee,
    input: idInputSchema.extend({ text: noteSchema.min(1), recordsConsent: z.boolean().default(false) }),
    output: treatmentNoteSchema,
  },
  getTreatmentConsent: {
    method: 'GET',
    path: '/me/treatment-consent',
    summary: "Read the caller's consent to treatment notes",
    access: ACCESS.signedIn,
    input: emptySchema,
    output: consentSchema,
  },
  setTreatmentConsent: {
    method: 'PUT',
    path: '/me/treatment-consent',
    summary: 'Give consent to treatment notes, or withdraw it and erase them',
    access: ACCESS.signedIn,
    input: z.object({ isGiven: z.boolean() }),
    output: consentSchema,
  },
} satisfies RouteTable;
