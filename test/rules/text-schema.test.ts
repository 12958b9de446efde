import { expect, test } from 'vitest';
import { nameSchema } from '@/contract/schemas';

test('a name typed with separate accents is composed', () => {
  expect(nameSchema.parse('Nguye\u0302\u0303n')).toBe('Nguy\u1ec5n');
});

test('a long run of combining marks is refused before it is normalized and measured', () => {
  const { error } = nameSchema.safeParse(`a${'\u0301\u0323'.repeat(24_000)}`);
  expect(error.issues).toMatchObject([{ message: 'invalid' }]);
});
