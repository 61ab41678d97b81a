import { OPERATIONS } from './operations';
import { search } from './search';

test('three phones leak nothing and lose nothing, whatever their owners do', async () => {
  const { failure, counts } = await search({
    sequences: 12,
    seed: process.env.SEED ?? 1,
  });
  expect(failure).toBeUndefined();
  expect(Object.keys(OPERATIONS).filter(name => !counts[name])).toEqual([]);
}, 120_000);
