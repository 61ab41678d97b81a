import { delay } from 'es-toolkit/promise';
import { attendanceOf } from '../../src/exchange/club/attendance';
import { listOf } from '../../src/lib/rows';
import { nextClub } from '../../src/people/clubs';
import type { Foyer } from '../../src/stores/foyer';

/** What the club night's screen shows. Null once it has ended. */
export function attendanceOn({ clubNight, data, exchange }: Foyer) {
  const { evening } = clubNight.state.getState();
  const { nearby } = exchange.state.getState();
  return evening && attendanceOf(evening, data.get(), nearby);
}

/** The phone's one club, or a new one. */
export const clubOf = ({ data }: Foyer) =>
  listOf(data.get().clubs)[0] ?? nextClub(data.get().clubs, Date.now());

/** Looks once a second, as an owner might. */
export async function until(isSo: () => unknown) {
  while (!isSo()) {
    await delay(1000);
  }
}
