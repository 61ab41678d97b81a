import { onceResolved } from '../../../src/lib/memoize';
import { createBundledSource } from '../../../src/movies/catalogue/bundledSource';

test('callers share one load, and only a rejected one is repeated', async () => {
  const load = jest.fn().mockRejectedValueOnce('offline').mockResolvedValue(7);
  const get = onceResolved(load);
  await expect(Promise.all([get(), get()])).rejects.toBe('offline');
  expect([await get(), await get()]).toEqual([7, 7]);
  expect(load).toHaveBeenCalledTimes(2);
});

test('the catalogue can be searched after a shard failed to load', async () => {
  const shard = jest
    .fn()
    .mockRejectedValueOnce('offline')
    .mockResolvedValue({ default: [] });
  const source = createBundledSource([shard]);
  await expect(source.search('matrix')).rejects.toBe('offline');
  expect(await source.search('matrix')).toEqual([]);
});
