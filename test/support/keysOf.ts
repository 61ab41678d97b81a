type Values = Map<string, string>;

const keysByDisk = new WeakMap<Values, Values>();
const everKept: Values = new Map();

/**
 * The key store of the phone that a disk is in. A copy of a disk comes with a
 * copy of the key that it names, so that it restarts as the same phone.
 */
export function keysOf(disk: Values): Values {
  if (!keysByDisk.has(disk)) {
    const named = [...disk]
      .filter(([key]) => /^(identity|profile)\//.test(key))
      .flatMap(([, page]) => page.match(/[\da-f-]{36}/g) ?? [])
      .filter(id => everKept.has(id));
    const keys = new Map(named.map(id => [id, everKept.get(id)!]));
    const keep = keys.set.bind(keys);
    keys.set = (id, secret) => everKept.set(id, secret) && keep(id, secret);
    keysByDisk.set(disk, keys);
  }
  return keysByDisk.get(disk)!;
}
