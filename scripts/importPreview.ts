/** Prints what the app would make of a file, for an empty library. */
import { parseArgs } from 'node:util';
import { chosenOption } from '../src/files/import/question';
import { dotted } from '../src/lib/text';
import { ANSWER_OPTIONS, fail, importFile } from './importFile';
import { reportOf } from './importReport';

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { ...ANSWER_OPTIONS, explain: { type: 'boolean' } },
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run -s import:preview -- FILE [--explain]');
  }
  const { data, file, plan } = await importFile(positionals[0]!, values);
  console.log(JSON.stringify(reportOf(data, plan), null, 2));
  if (values.explain) {
    file?.settings.forEach(setting => {
      const { value, label, sample } = chosenOption(setting);
      console.error(`--${setting.topic}=${value}\t${dotted(label, sample)}`);
    });
  }
  file?.leftBehind.forEach(what => console.error(`Stays behind: ${what}`));
}

main().catch(fail);
