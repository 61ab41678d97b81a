import { rowsBy } from '../../../src/lib/rows';
import { meetingsOf, sessionsWith } from '../../../src/people/meetings';
import { byDay } from '../../../src/people/timeline';
import { films } from '../../stand-ins/movies';
import { peerIdFor, withMeetings } from '../../support/history';
import { startPhone } from '../../support/phone';

const [BEN, CLEO] = ['Ben', 'Cleo'].map(alias => peerIdFor(alias));
const may = (day, hour, minute = 0) => +new Date(2024, 4, day, hour, minute);
const liked = (...movies) => movies.map(movie => ({ movie, stars: 4 }));
const run = (id, peerIds) => ({
  id,
  peerIds,
  algorithm: 'ucf',
  candidates: 'safeBets',
  computedAt: 0,
  inputs: '',
  items: [],
});

async function phoneWithAPast() {
  const phone = await startPhone({ alias: 'Ana' });
  await phone.library.rate(films.heat, 5);
  await phone.data.changeAll(data => ({
    ...withMeetings(data, [
      {
        id: 'a',
        alias: 'Ben',
        startedAt: may(1, 23, 59),
        opinions: liked(films.matrix),
      },
      {
        id: 'c',
        alias: 'Cleo',
        startedAt: may(2, 20),
        opinions: liked(films.matrix),
      },
      {
        id: 'b',
        alias: 'Ben',
        startedAt: may(2, 0),
        opinions: liked(films.alien, films.heat),
      },
      { id: 'd', alias: 'Ben', startedAt: may(3, 9), state: 'failed' },
      { id: 'e', alias: 'Ben', startedAt: may(4, 9), state: 'cancelled' },
    ]),
    runs: rowsBy([run('both', [BEN, CLEO]), run('cleo', [CLEO])], 'id'),
  }));
  const forgetBen = meetingsToo =>
    phone.people.forget(phone.data.get().peers.get(BEN), { meetingsToo });
  return { phone, forgetBen };
}

test('the timeline parts finished sessions at local midnight, newest first', async () => {
  const { phone } = await phoneWithAPast();
  const days = byDay(meetingsOf(phone.data.get()));
  expect(
    days.map(day => [
      day.start,
      day.ratings,
      day.meetings.map(({ session }) => session.id),
    ]),
  ).toEqual([
    [may(2, 0), 3, ['c', 'b']],
    [may(1, 0), 1, ['a']],
  ]);
});

test("a peer's sessions include the failed and the cancelled", async () => {
  const { phone } = await phoneWithAPast();
  expect(
    sessionsWith(phone.data.get().sessions, BEN).map(({ id }) => id),
  ).toEqual(['e', 'd', 'b', 'a']);
});

describe('forgetting a peer', () => {
  test('deletes their ratings and what was built on them, in one write', async () => {
    const { phone, forgetBen } = await phoneWithAPast();
    const writes = phone.storage.writes;
    expect([...phone.disk].join()).toContain(films.alien.id);
    await forgetBen(false);
    expect(phone.storage.writes).toBe(writes + 1);
    expect([...phone.disk].join()).not.toContain(films.alien.id);

    const data = (await startPhone({ disk: phone.disk })).data.get();
    expect([...data.peerRatings.keys()]).toEqual([CLEO]);
    expect([...data.peerMovies.keys()]).toEqual([films.matrix.id]);
    expect([...data.runs.keys()]).toEqual(['cleo']);
    expect([...data.movies.keys()]).toEqual([films.heat.id]);
    expect(meetingsOf(data).map(({ peer }) => peer.alias)).toEqual([
      'Cleo',
      'Ben',
      'Ben',
    ]);
  });

  test('with the meetings too leaves no trace of them in storage', async () => {
    const { phone, forgetBen } = await phoneWithAPast();
    await forgetBen(true);
    const data = (await startPhone({ disk: phone.disk })).data.get();
    expect([...data.sessions.keys()]).toEqual(['c']);
    expect([...phone.disk].join()).not.toMatch(new RegExp(`Ben|${BEN}`));
  });

  test('changes nothing, and says so, when the disk is full', async () => {
    const { phone, forgetBen } = await phoneWithAPast();
    const before = phone.data.get();
    phone.storage.writesLeft = 0;
    expect(await forgetBen(true)).toBe(false);
    expect(phone.data.get()).toBe(before);
    expect(phone.notice().isError).toBe(true);
  });
});
