import { z } from 'zod';
import { ACCESS } from '../access';
import type { RouteTable } from '../route';
import { idInputSchema, idSchema, monthSchema, percentSchema } from '../schemas';

const royaltyRateInputSchema = z.object({
  branchId: idSchema,
  fromMonth: monthSchema,
  percent: percentSchema,
});
const royaltyRateSchema = royaltyRateInputSchema.extend({ id: idSchema });
export type RoyaltyRate = z.output<typeof royaltyRateSchema>;

const investorShareInputSchema = z.object({
  branchId: idSchema,
  investorId: idSchema,
  percent: percentSchema,
});
const investorShareSchema = investorShareInputSchema.extend({ investorName: z.string() });
export type InvestorShare = z.output<typeof investorShareSchema>;

export const franchiseTermsRoutes = {
  getFranchiseTerms: {
    method: 'GET',
    path: '/franchise-terms',
    summary: "Read a branch's royalty rates, latest first, and the share of each of its investors",
    access: ACCESS.admin,
    input: z.object({ branchId: idSchema }),
    output: z.object({
      royaltyRates: z.array(royaltyRateSchema),
      investorShares: z.array(investorShareSchema),
    }),
  },
  setRoyaltyRate: {
    method: 'POST',
    path: '/royalty-rates',
    summary: "Set a branch's royalty rate from a month on. Closed months keep the rate that they closed with",
    access: ACCESS.admin,
    status: 201,
    input: royaltyRateInputSchema,
    output: royaltyRateSchema,
  },
  deleteRoyaltyRate: {
    method: 'DELETE',
    path: '/royalty-rates/:id',
    summary: 'Remove a royalty rate, so that the one before it continues',
    access: ACCESS.admin,
    input: idInputSchema,
    output: royaltyRateSchema,
  },
  setInvestorShare: {
    method: 'PUT',
    path: '/branches/:branchId/investor-shares/:investorId',
    summary: "Set an investor's share of a branch's profit, for the months closed from now on",
    access: ACCESS.admin,
    input: investorShareInputSchema,
    output: investorShareSchema,
  },
} satisfies RouteTable;
