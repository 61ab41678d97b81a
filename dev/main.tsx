import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createDevPhone } from './devPhone';
import { Stage } from './Stage';

const root = createRoot(document.getElementById('root')!);
const name = new URLSearchParams(window.location.search).get('phone');

if (name) {
  document.title = `Foyer · ${name}`;
  window.phone = createDevPhone(name);
  root.render(<App foyer={window.phone.foyer} />);
} else {
  root.render(<Stage />);
}
