import { beforeEach, describe } from 'vitest';
import { createFakeServer } from '@/test/fake-server/fake-server';
import { createStaffedBranch, type StaffedBranch } from '@/test/support/branch';
import { setUpServer } from '@/test/support/suite-server';

/** Declares the same tests for the real and the fake server. `spa` is a new staffed branch in each test. */
export function describeContract(subject: string, declareTests: (spa: StaffedBranch) => void) {
  function declareSuite(getServer) {
    const spa = {} as StaffedBranch;
    beforeEach(async () => void Object.assign(spa, await createStaffedBranch(getServer())));
    declareTests(spa);
  }

  describe(`${subject} on the real server`, () => {
    const server = setUpServer();
    declareSuite(() => server);
  });
  describe(`${subject} on the fake server`, () => declareSuite(createFakeServer));
}
