/** Runs a bundle that `check:bundles` has built: `tsx test/bundles/run.ts android`. */
import { readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import { createHandset } from './handset';
import { journey } from './journey';
import { launch } from './launch';

async function run(os: 'android' | 'ios') {
  const filename = `dist/${os}/index.bundle`;
  const bundle = new Script(readFileSync(filename, 'utf8'), { filename });
  const anas = createHandset(os, "Ana's phone");
  const bos = createHandset(os, "Bo's phone");
  const phones = {
    ana: launch(bundle, anas, bos),
    bo: launch(bundle, bos, anas),
    relaunchAna: () => (phones.ana = launch(bundle, anas, bos)),
  };
  for (const [name, step] of Object.entries(journey)) {
    await step(phones);
    console.log(`${os}: ${name}`);
  }
  // The phones' timers would keep Node alive.
  process.exit();
}

run(process.argv[2]);
