/**
 * Builds the release bundles for Android and iOS, compiles them to Hermes
 * bytecode, and runs each as two phones over a fake native layer. It also
 * fails if either holds anything but the app and its libraries.
 */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { isAbsolute, relative } from 'node:path';

const SHIPPED = /^(node_modules|src|assets)\/|^(index\.js|App\.tsx|app\.json)$/;
const hermesc = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const run = (command: string, flags: string) =>
  execFileSync(command, flags.split(' '), {
    stdio: ['ignore', 'ignore', 'inherit'],
  });

for (const platform of ['android', 'ios']) {
  mkdirSync(`dist/${platform}`, { recursive: true });
  const bundle = `dist/${platform}/index.bundle`;
  run(
    'npx',
    `react-native bundle --platform ${platform} --dev false --minify false --max-workers 2 --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map`,
  );
  run(hermesc, `-O -w -verify-ir -emit-binary -out ${bundle}.hbc ${bundle}`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const files = sources
    .filter(source => isAbsolute(source))
    .map(source => relative('.', source));
  const strays = files.filter(file => !SHIPPED.test(file));
  if (strays.length > 0 || !files.includes('App.tsx')) {
    throw new Error(
      `The ${platform} bundle should be the app alone, and holds: ${strays.join(', ')}`,
    );
  }
  run('npx', `tsx test/bundles/run.ts ${platform}`);

  const megabytes = (statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1);
  console.log(
    `${platform}: ${files.length} modules, ${megabytes} MB of bytecode, and two phones ran it`,
  );
}
