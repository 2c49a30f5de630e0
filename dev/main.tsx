import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { browserServices } from './browserServices';
import { emulateFontScale } from './emulateFontScale';
import { emulatePhoneField } from './emulatePhoneField';

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale !== null) {
  emulateFontScale(Number(fontScale));
}
emulatePhoneField();

// A phone has its fonts at launch.
await Promise.all([...document.fonts].map(font => font.load()));

createRoot(document.querySelector('#root') as HTMLElement).render(
  <App services={browserServices} />,
);
