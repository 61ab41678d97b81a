import { filmOf } from './films';
import { checkOwner } from './invariants';
import { OPERATIONS } from './operations';
import { startOwners } from './world';

const START = Date.UTC(2026, 0, 15, 12);

/**
 * Plays steps on three new phones, up to the first failure. `stepsFor` is given
 * the owners, so a generator can look at them between steps.
 */
export async function play(stepsFor, counts = {}) {
  const count = (what, happened = true) =>
    (counts[what] = (counts[what] ?? 0) + Number(happened));
  const clock = { now: START };
  const realNow = Date.now;
  Date.now = () => clock.now;
  const owners = await startOwners();
  const steps = [];
  try {
    for (const step of stepsFor(owners)) {
      steps.push(step);
      clock.now += 1000;
      await take(step, { owners, clock, count });
    }
  } catch (error) {
    return { steps, error };
  } finally {
    Date.now = realNow;
    Object.values(owners).forEach(({ phone }) => phone.dispose());
  }
}

async function take({ name, operation, args, isDiskFull }, world) {
  const owner = world.owners[name];
  const { phone, expected } = owner;
  const act = {
    operation,
    step: expected.step,
    before: expected.library,
    keptPrivate: new Set(expected.keptPrivate),
  };
  const { movies } = owner.data;
  const importReceipt = () => phone.imports.state.getState().receipt;
  const [notice, receipt] = [phone.notice(), importReceipt()];

  phone.storage.writesLeft = isDiskFull ? 0 : Infinity;
  const expect = await OPERATIONS[operation].run(owner, args, world);
  phone.storage.writesLeft = Infinity;
  world.count(isDiskFull ? 'the disk is full' : operation, !!expect);
  if (expect && !isDiskFull) {
    expect(expected);
  }

  const everyone = Object.values(world.owners);
  for (const one of everyone.filter(
    it => it === owner || it.checked !== it.data,
  )) {
    await checkOwner(
      one,
      everyone.filter(other => other !== one),
    );
  }

  owner.data.movies.forEach((movie, id) => {
    if (movie !== movies.get(id)) {
      owner.savedAt[filmOf(movie)] = act.step;
    }
  });
  act.after = expected.library;
  if (phone.notice() !== notice && phone.notice()?.undo) {
    owner.undos.push({ ...act, undo: phone.notice().undo });
  }
  if (importReceipt() !== receipt) {
    owner.lastImport = act;
  }
}
