import { useEffect, useState } from 'react';
import type { DevPhone } from './devPhone';
import { PhoneControls, Tick } from './PhoneControls';
import { bringSamplePeople } from './samplePeople';
import './stage.css';

const NAMES = ['A', 'B'];

/** Two phones side by side, and a panel that plays the world around them. */
export function Stage() {
  const [phones, setPhones] = useState<Record<string, DevPhone | undefined>>(
    {},
  );
  const [company, setCompany] = useState(false);

  useEffect(() => {
    const arrived = company ? bringSamplePeople() : null;
    return () => {
      arrived?.then(sendHome => sendHome());
    };
  }, [company]);

  return (
    <div className="stage">
      {NAMES.map(name => (
        <figure key={name}>
          <figcaption>Phone {name}</figcaption>
          <iframe
            title={`Phone ${name}`}
            src={`?phone=${name}`}
            onLoad={({ currentTarget }) => {
              const phone = currentTarget.contentWindow?.phone;
              setPhones(others => ({ ...others, [name]: phone }));
            }}
          />
        </figure>
      ))}
      <aside aria-label="Test controls">
        <h1>Test controls</h1>
        <p>
          Rate five movies on one phone, or load a sample. Then tap Start
          exchange on both, connect, and open Recommendations.
        </p>
        <fieldset>
          <legend>Nearby</legend>
          <Tick
            label="Sample people nearby"
            on={company}
            onChange={setCompany}
          />
        </fieldset>
        {NAMES.map(
          name =>
            phones[name] && (
              <PhoneControls key={name} name={name} phone={phones[name]} />
            ),
        )}
      </aside>
    </div>
  );
}
