import { parseArgs } from 'node:util';
import { z } from 'zod';
import { search } from './search';

const { values } = parseArgs({
  options: {
    sequences: { type: 'string', default: '200' },
    seed: { type: 'string', default: '1' },
  },
});
const sequences = z.coerce
  .number()
  .int()
  .min(1)
  .safeParse(values.sequences).data;
if (!sequences) {
  console.error('--sequences takes a whole number above 0.');
  process.exit(2);
}

// A sequence that never settles ends the process, and must not look like a pass.
process.exitCode = 1;
search({ sequences, seed: values.seed }).then(({ counts, failure }) => {
  if (failure) {
    console.log(failure);
    return;
  }
  Object.entries(counts)
    .sort(([, a], [, b]) => b - a)
    .forEach(([what, times]) => console.log(String(times).padStart(7), what));
  console.log(`${sequences} sequences of seed ${values.seed} pass.`);
  process.exitCode = 0;
});
