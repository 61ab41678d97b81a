/** What two people do with a release bundle. Each step starts where the last one ended. */
import assert from 'node:assert/strict';
import { moveApp } from './handset';
import type { Owner } from './owner';

const PASSPHRASE = 'a long walk to the cinema';
const RATINGS_CSV =
  'Date,Name,Year,Letterboxd URI,Rating\n2024-01-02,Amélie,2001,,4.5\n2024-01-03,Jaws,1975,,4\n';

const releasesRadio = ({ handset, waitFor }: Owner) =>
  waitFor(
    'the radio and the screen to be released',
    () =>
      !(
        handset.advert ||
        handset.isScanning ||
        handset.isAwake ||
        handset.subscribers.size
      ),
  );

async function compareCodes(ana: Owner, bo: Owner) {
  const code = /^Code( \d){6}$/;
  assert.equal(await ana.sees(code), await bo.sees(code));
}

async function backUp(owner: Owner) {
  await owner.taps('Encrypted backup');
  await owner.types('Passphrase', PASSPHRASE);
  await owner.types('Passphrase again', PASSPHRASE);
  await owner.taps('Back up');
}

interface Phones {
  ana: Owner;
  bo: Owner;
  relaunchAna(): Owner;
}

export const journey: Record<string, (phones: Phones) => Promise<void>> = {
  async onboarding({ ana, bo }) {
    for (const owner of [ana, bo]) {
      await owner.types('Your alias', owner === ana ? 'Ana' : 'Bo');
      await owner.taps('Get started');
      await owner.sees('Rate your first movie');
    }
    const [{ password, accessible }] = ana.handset.keychain.values();
    assert.match(accessible, /ThisDeviceOnly$/);
    assert(![...ana.handset.storage].join().includes(password));
  },

  async 'search and rate'({ ana }) {
    await ana.taps('Search');
    await ana.types('Title, director or actor', 'matrix');
    await ana.raises('Rate The Matrix');
    await ana.taps('Back');
    await ana.sees('1 rating');
  },

  async 'a second launch'({ relaunchAna }) {
    await relaunchAna().sees(/^The Matrix/);
  },

  async 'a refused permission'({ ana }) {
    ana.handset.allowsBluetooth = false;
    await ana.taps('Exchange', 'Start exchange', 'Open settings');
    await ana.waitFor('the settings', () => ana.handset.settingsOpened);
    await releasesRadio(ana);
    ana.handset.allowsBluetooth = true;
  },

  async 'leaving the app mid-exchange'({ ana, bo }) {
    await bo.taps('Exchange', 'Start exchange');
    await ana.taps('Start exchange', 'Connect to Bo');
    await compareCodes(ana, bo);
    await ana.taps('Accept');
    moveApp(ana.handset, 'background');
    await releasesRadio(ana);
    await bo.sees(/^The exchange was interrupted/);
    moveApp(ana.handset, 'active');
  },

  async 'an exchange'({ ana, bo }) {
    await ana.taps('Start exchange', 'Connect to Bo');
    await compareCodes(ana, bo);
    await ana.taps('Accept');
    await bo.taps('Accept');
    await bo.sees('1 rating received');
    await bo.sees(/Berlin/);
    for (const owner of [ana, bo]) {
      await owner.sees('View on map');
      await owner.taps('Done', 'Stop exchange');
      await releasesRadio(owner);
    }
  },

  async 'the radio check'({ ana }) {
    await ana.taps('Exchange help', 'Check my radio', 'Share the report');
    const report = await ana.waitFor('a file', () => ana.handset.shared.pop());
    const [peerId] = ana.handset.keychain.keys();
    assert.equal(report.match(/Passed/g).length, 4);
    assert.match(report, /frames of (512|182) bytes/);
    assert.doesNotMatch(report, new RegExp(`Ana|Bo\\b|${peerId}`));
    await ana.taps('Back');
  },

  async 'a closed picker, then an import'({ bo }) {
    await bo.taps('Settings', 'Import or restore', 'Choose a file');
    bo.handset.offered = { name: 'my ratings.csv', text: RATINGS_CSV };
    await bo.taps('Choose a file', 'Import 2 movies', 'Done');
    assert.match([...bo.handset.storage].join(), /tt0211915/);
    assert.equal(bo.handset.files.size, 0);
  },

  async 'a cancelled share, then a backup'({ bo }) {
    const { handset } = bo;
    const answers = (label: string) =>
      handset.os === 'android' && bo.taps(label);
    handset.closesShareSheet = true;
    await backUp(bo);
    await bo.waitFor('the share sheet', () => handset.shareSheets === 1);
    await answers('No');
    await bo.sees('Never');

    handset.closesShareSheet = false;
    await backUp(bo);
    await answers('I saved it');
    await bo.sees(/^\d+ \w+ \d{4}$/);
    assert.equal(JSON.parse(handset.shared.pop()).format, 'foyer-backup');
  },

  async 'Clear collected data'({ bo }) {
    assert.equal(bo.handset.files.size, 2);
    await bo.taps('Clear collected data', 'Clear');
    await bo.sees('Collected data cleared.');
    assert.equal(bo.handset.files.size, 0);
  },
};
