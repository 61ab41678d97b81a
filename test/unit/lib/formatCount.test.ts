import { formatCount } from '../../../src/lib/text';

test.each([0, 4.5, 999, 1000, 1234.5, -12_345, 100_000, 32_000_204])(
  '%d is written as in English',
  count => {
    expect(formatCount(count)).toBe(count.toLocaleString('en-US'));
  },
);
