import { pinUp } from '../../../src/map/pins';

export const VIEW = { width: 360, height: 540 };

export const spots = {
  berlin: { lat: 52.52, lon: 13.41, placeLabel: 'Berlin' },
  hamburg: { lat: 53.55, lon: 10, placeLabel: 'Hamburg' },
  lisbon: { lat: 38.72, lon: -9.14, placeLabel: 'Lisbon' },
  suva: { lat: -18.14, lon: 178.44, placeLabel: 'Suva' },
  apia: { lat: -13.83, lon: -171.77, placeLabel: 'Apia' },
};

/** Each session's id is its position in the list. */
export const meetingsAt = places =>
  places.map((place, at) => ({
    peer: { alias: `Peer ${at}` },
    session: { id: `${at}`, startedAt: at, placeLabel: null, ...place },
  }));

export const pinsAt = places => pinUp(meetingsAt(places)).pins;

export const idsOf = meetings => meetings.map(({ session }) => session.id);
