import { beforeAll, describe, expect, test } from 'vitest';
import { routes } from '@/contract/routes';
import { createStaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';
import { routeSamples } from './route-samples';
import { sampleAdapters } from './route-samples/sample-adapters';

const ACTORS_BY_PERSON = {
  customer: ['customer'],
  therapist: ['customer', 'employee'],
  receptionist: ['customer', 'employee', 'receptionist'],
  partner: ['customer', 'partner'],
  investor: ['customer', 'investor'],
  admin: ['customer', 'admin'],
};
const PEOPLE = Object.keys(ACTORS_BY_PERSON);

const server = setUpServer(() => ({ adapters: sampleAdapters }));

test('every route has a sample', () => {
  expect(Object.keys(routeSamples).sort()).toEqual(Object.keys(routes).sort());
});

test('no route lets an investor write', () => {
  const investorWrites = Object.values(routes).filter(
    (route) => route.method !== 'GET' && route.access.includes('investor'),
  );
  expect(investorWrites).toEqual([]);
});

describe.each(Object.entries(routes))('%s', (name, route) => {
  const sample = routeSamples[name];
  const admitsPerson = (person) =>
    route.access === 'public' || ACTORS_BY_PERSON[person].some((actor) => route.access.includes(actor));
  const outsiders = PEOPLE.filter((person) => person !== 'admin' && admitsPerson(person));

  let spa, otherSpa, input, options;
  beforeAll(async () => {
    [spa, otherSpa] = await Promise.all([createStaffedBranch(server), createStaffedBranch(server)]);
    input = (await sample.buildInput?.(spa)) ?? {};
    options = await sample.buildOptions?.(input);
  });

  function expectNothingOfBranch(reply) {
    const branchIds = [
      spa.branchId,
      ...PEOPLE.filter((person) => person !== 'admin').map((person) => spa[person].id),
    ];
    expect(reply.status).toBeLessThan(500);
    expect(branchIds.filter((id) => JSON.stringify(reply.body).includes(id))).toEqual([]);
  }

  if (route.access !== 'public') {
    test('refuses an anonymous caller', async () => {
      expect((await server.anonymous.send(name, input, options)).status).toBe(401);
    });
  }

  test.each(PEOPLE.filter((person) => !admitsPerson(person)))('refuses the role of a %s', async (person) => {
    expect((await spa[person].send(name, input, options)).status).toBe(403);
  });

  if (sample?.outsiders === 'refused') {
    test.each(outsiders)("refuses another branch's %s", async (person) => {
      expect((await otherSpa[person].send(name, input, options)).status).toBeOneOf([403, 404]);
    });

    if (['customer', 'therapist'].includes(sample.caller)) {
      test('refuses another user at the same branch', async () => {
        expect((await spa.therapists[1].send(name, input, options)).status).toBeOneOf([403, 404]);
      });
    }

    if (route.method === 'GET' && route.input.shape.branchId?.safeParse(undefined).success) {
      test.each(outsiders)(
        "hides the branch from another branch's %s who names no branch",
        async (person) => {
          expectNothingOfBranch(await otherSpa[person].send(name, { ...input, branchId: undefined }));
        },
      );
    }
  }

  if (sample?.outsiders === 'own_data') {
    test.each(outsiders)("gives another branch's %s only their own data", async (person) => {
      expectNothingOfBranch(await otherSpa[person].send(name, input, options));
    });
  }

  test('serves the rightful caller', async () => {
    const caller = sample.caller === 'anonymous' ? server.anonymous : spa[sample.caller];
    const reply = await caller.send(name, input, options);
    expect(reply.status, JSON.stringify(reply.body)).toBe(route.status ?? 200);
  });
});
