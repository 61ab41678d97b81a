import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { loadTowns } from '../src/map/places/towns';
import { createDevPhone } from './devPhone';
import { Stage } from './Stage';

const root = createRoot(document.getElementById('root')!);
const name = new URLSearchParams(window.location.search).get('phone');

if (name) {
  document.title = `Foyer · ${name}`;
  window.phone = createDevPhone(name);
  root.render(<App foyer={window.phone.foyer} />);
  // A phone has the town list in its bundle. A browser must fetch it while it can.
  window.phone.foyer.data.opened().then(loadTowns);
} else {
  root.render(<Stage />);
}
