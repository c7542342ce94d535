import { createRoot } from 'react-dom/client';
import { createBrowserAudio } from './audio/browserAudio';
import { createDevControls } from './devControls';
import { loadAssets } from './loadAssets';
import { createBrowserServices } from './services/browserServices';
import { getSimulation } from './simulation';
import { emulateTextScale } from './textScale';

await loadAssets();
// Skia's modules read CanvasKit when they are evaluated, so App is imported afterwards.
const { App } = await import('../App');

const audio = createBrowserAudio();
const services = createBrowserServices(audio);
window.devControls = createDevControls(services, audio);
emulateTextScale(getSimulation().textScale);

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
