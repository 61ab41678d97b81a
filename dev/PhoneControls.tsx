import { useReducer } from 'react';
import type { DevConditions, DevPhone } from './devPhone';
import { places } from './sampleData';

export function PhoneControls({
  name,
  phone,
}: {
  name: string;
  phone: DevPhone;
}) {
  const [, redraw] = useReducer((draws: number) => draws + 1, 0);
  const { radioOn, nearbyAllowed, sourceOffline, spot } = phone.conditions;
  const spots = new Map(Object.entries(places));
  const [place] = [...spots].find(([, { lat }]) => lat === spot?.lat) ?? [''];

  function set(changed: Partial<DevConditions>) {
    phone.set(changed);
    redraw();
  }

  return (
    <fieldset>
      <legend>Phone {name}</legend>
      <button onClick={phone.loadSample}>
        Load sample library and history
      </button>
      <Tick
        label="Radio off"
        on={!radioOn}
        onChange={off => set({ radioOn: !off })}
      />
      <Tick
        label="Deny permissions"
        on={!nearbyAllowed}
        onChange={denied =>
          set({ nearbyAllowed: !denied, locationAllowed: !denied })
        }
      />
      <Tick
        label="Movie source offline"
        on={sourceOffline}
        onChange={offline => set({ sourceOffline: offline })}
      />
      <label>
        Location
        <select
          value={place}
          onChange={({ target }) =>
            set({ spot: spots.get(target.value) ?? null })
          }
        >
          <option value="">No fix</option>
          {[...spots.keys()].map(city => (
            <option key={city}>{city}</option>
          ))}
        </select>
      </label>
      <button onClick={phone.loseKey}>Empty the key store</button>
      <button className="danger" onClick={phone.reset}>
        Reset to a fresh install
      </button>
    </fieldset>
  );
}

export function Tick({
  label,
  on,
  onChange,
}: {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={on}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}
