/** Exchanges between whole phones. It needs neither Jest nor Node, so Hermes runs it too. */
import type { ExchangeState } from '../../src/stores/exchange/exchangeStore';
import type { Foyer } from '../../src/stores/foyer';
import { standInRadio } from '../stand-ins/link';
import { memoryEther } from '../stand-ins/linkEther';
import { startPhone, type PhoneOptions } from './phone';

type Exchanger = Pick<Foyer, 'exchange' | 'data'>;

/** Phones started in one room are in range of each other. */
export function createRoom() {
  const ether = memoryEther();
  return {
    ether,
    async startPhone(options: PhoneOptions) {
      const radio = standInRadio(ether);
      return { ...(await startPhone({ ...options, link: radio.link })), radio };
    },
  };
}

/** Resolves with the first truthy thing that `find` sees in the exchange's state. */
export function when<Found>(
  { exchange: { state } }: Exchanger,
  find: (state: ExchangeState) => Found | false | null | undefined,
) {
  return new Promise<Found>(resolve => {
    const unsubscribe = state.subscribe(look);
    function look() {
      const found = find(state.getState());
      if (found) {
        unsubscribe();
        resolve(found);
      }
    }
    look();
  });
}

export const whenCrossed = (
  { exchange }: Exchanger,
  isEnough: (percents: { in: number; out: number }) => boolean,
) =>
  new Promise<void>(resolve =>
    exchange.percents.subscribe(percents => isEnough(percents) && resolve()),
  );

/** Returns how to stop accepting. */
export const acceptEveryone = ({ exchange }: Exchanger) =>
  exchange.state.subscribe(
    ({ encounter }) => encounter?.stage === 'asking' && exchange.accept(),
  );

/** Resolves with the next session to end on this phone. */
export async function nextSession(phone: Exchanger) {
  const last = phone.exchange.state.getState().encounter;
  const id = await when(
    phone,
    ({ encounter }) =>
      encounter !== last && encounter?.outcome && encounter.sessionId,
  );
  return phone.data.get().sessions.get(id);
}

/**
 * Both start, the first connects, both accept and both stop. Gives their two
 * sessions. Their links must be in range of each other, and of nobody else.
 */
export async function swap(caller: Exchanger, callee: Exchanger) {
  const phones = [caller, callee];
  const accepting = phones.map(acceptEveryone);
  await Promise.all(phones.map(phone => phone.exchange.start()));
  const sessions = Promise.all([nextSession(caller), nextSession(callee)]);
  const { handle } = await when(caller, ({ nearby }) => nearby[0]);
  caller.exchange.connect(handle);
  await sessions;
  accepting.forEach(stopAccepting => stopAccepting());
  phones.forEach(phone => phone.exchange.stop());
  return sessions;
}

/** Two phones in a room, with nothing rated. */
export async function anaAndBo(ofAna: PhoneOptions = {}) {
  const room = createRoom();
  const ana = await room.startPhone({ alias: 'Ana', ...ofAna });
  return { room, ana, bo: await room.startPhone({ alias: 'Bo' }) };
}
