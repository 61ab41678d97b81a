import assert from 'node:assert/strict';
import { runOnHermes } from '../../bench/hermes/runOnHermes';

runOnHermes(require.resolve('./journey')).then(outcome => {
  assert.deepEqual(outcome, {
    found: 'The Matrix',
    sessions: ['done 50', 'done 10'],
    place: 'Berlin',
    picks: [100, 20, 20, 20],
    ratings: 13,
    imported: [4.5, 3],
    knownToBen: 'Ana 🎬',
  });
  console.log(
    'On Hermes: searched, rated, exchanged, recommended, imported and restored.',
  );
});
