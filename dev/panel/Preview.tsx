import { useRef, useState } from 'react';
import { getSimulation, updateSimulation } from '../simulation';
import { DeviceControls } from './DeviceControls';
import { SignalControls } from './SignalControls';

const VIEWPORT_WIDTHS = ['320', '390', '820'];

/** The app in a phone-sized frame, beside the controls that simulate a guitar and a device. */
export function Preview() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [width, setWidth] = useState('390');

  function getAppWindow(): Window {
    return frameRef.current!.contentWindow!;
  }

  async function loadDemoData() {
    await getAppWindow().devControls.loadDemoData();
    getAppWindow().location.reload();
  }

  function setLargeText(isLarge: boolean) {
    updateSimulation({ textScale: isLarge ? 2 : 1 });
    getAppWindow().location.reload();
  }

  return (
    <>
      <iframe
        ref={frameRef}
        title="Strumwright"
        src="./app.html"
        width={width}
      />
      <aside>
        <h1>Strumwright preview</h1>
        <SignalControls
          onPlay={(samples, sampleRate) =>
            getAppWindow().devControls.feedInput(samples, sampleRate)
          }
        />
        <DeviceControls
          onPermissionChange={() => getAppWindow().location.reload()}
        />
        <fieldset>
          <legend>Screen and data</legend>
          <label>
            Width
            <select
              value={width}
              onChange={event => setWidth(event.target.value)}
            >
              {VIEWPORT_WIDTHS.map(option => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
          <label>
            200% text
            <input
              type="checkbox"
              defaultChecked={getSimulation().textScale > 1}
              onChange={event => setLargeText(event.target.checked)}
            />
          </label>
          <button onClick={loadDemoData}>Load demo data</button>
        </fieldset>
      </aside>
    </>
  );
}
