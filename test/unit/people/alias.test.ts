import { aliasProblem } from '../../../src/people/alias';
import { startPhone } from '../../support/phone';

test.each([
  ['', 'Enter an alias.'],
  [' \t\u202e ', 'Enter an alias.'],
  ['\u200b\u200d\u2060', 'Enter an alias.'],
  ['\u3164 \u2800\ufe0f', 'Enter an alias.'],
  ['K', null],
  [` ${'🎬'.repeat(24)} `, null],
  ['k'.repeat(25), 'Use at most 24 characters.'],
])('the alias %j: %s', (typed, problem) => {
  expect(aliasProblem(typed)).toBe(problem);
});

test('an alias is stored without control characters or spare spaces', async () => {
  const phone = await startPhone({ alias: '  Row\u202e\u0007 \n F ' });
  expect(phone.data.get().profile.alias).toBe('Row F');
});
