import { foldText } from './text';

interface CandidateBranch {
  id: string;
  city: string;
  hasAllProducts: boolean;
}

/** Folds a city or an address to plain words, with the usual short forms of the two largest cities spelled out. */
function normalizeLocation(text: string): string {
  return foldText(text.replace(/[.,;/()-]/g, ' '))
    .replace(/\b(tphcm|hcmc?|sai ?gon)\b/g, 'ho chi minh')
    .replace(/\b(hn|hanoi)\b/g, 'ha noi');
}

function normalizeCity(city: string): string {
  return normalizeLocation(city).replace(/^(thanh pho|tp|tinh) | city$/g, '');
}

/** The city named last in `addressText`, since a street can bear the name of another city. */
function findAddressCity(addressText: string, cities: readonly string[]): string | undefined {
  const address = ` ${normalizeLocation(addressText)} `;
  const getIndex = (city: string): number => address.lastIndexOf(` ${normalizeCity(city)} `);
  return cities
    .filter((city) => getIndex(city) >= 0)
    .sort((first, second) => getIndex(second) - getIndex(first))[0];
}

function filterByCity(branches: readonly CandidateBranch[], city: string | undefined): CandidateBranch[] {
  return branches.filter(
    (branch) => city !== undefined && normalizeCity(branch.city) === normalizeCity(city),
  );
}

function findStockedBranch(branches: readonly CandidateBranch[]): CandidateBranch | undefined {
  return branches.find((branch) => branch.hasAllProducts);
}

/** Prefers a branch in the address's city that has everything, then any branch that has everything. */
export function proposeDeliveryBranch(
  branches: readonly CandidateBranch[],
  addressText: string,
): CandidateBranch | undefined {
  const cities = branches.map((branch) => branch.city);
  const localBranches = filterByCity(branches, findAddressCity(addressText, cities));
  return findStockedBranch(localBranches) ?? findStockedBranch(branches) ?? localBranches[0] ?? branches[0];
}

/** Prefers the customer's usual branch, and never leaves its city. */
export function proposePickupBranch(
  branches: readonly CandidateBranch[],
  usualBranchId: string | undefined,
): CandidateBranch | undefined {
  const usualBranch = branches.find((branch) => branch.id === usualBranchId);
  if (!usualBranch) return findStockedBranch(branches) ?? branches[0];
  return findStockedBranch([usualBranch, ...filterByCity(branches, usualBranch.city)]) ?? usualBranch;
}
