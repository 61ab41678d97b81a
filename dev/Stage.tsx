import { useEffect, useState } from 'react';
import type { DevPhone } from './devPhone';
import { PhoneControls, Tick } from './PhoneControls';
import {
  bringSampleClub,
  bringSamplePeople,
  SAMPLE_PHRASE,
} from './samplePeople';
import './stage.css';

const NAMES = ['A', 'B'];

/** Two phones side by side, and a panel that plays the world around them. */
export function Stage() {
  const [phones, setPhones] = useState<Record<string, DevPhone | undefined>>(
    {},
  );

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
          <Company label="Sample people nearby" bring={bringSamplePeople} />
          <Company label="Sample club nearby" bring={bringSampleClub} />
          <p>
            To join the club, tap New club on the Exchange tab and type “
            {SAMPLE_PHRASE}”. Tick it again for next week's evening.
          </p>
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

function Company({
  label,
  bring,
}: {
  label: string;
  bring: typeof bringSamplePeople;
}) {
  const [isHere, setHere] = useState(false);
  useEffect(() => {
    const arrived = isHere ? bring() : null;
    return () => {
      arrived?.then(sendHome => sendHome());
    };
  }, [isHere, bring]);
  return <Tick label={label} on={isHere} onChange={setHere} />;
}
