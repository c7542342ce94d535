import { useEffect, useState } from 'react';
import {
  getSimulation,
  subscribeToSimulation,
  updateSimulation,
} from '../simulation';

const CONDITIONS = [
  {
    key: 'isMicrophoneDenied',
    label: 'Deny the microphone',
    isPermission: true,
  },
  { key: 'isCameraDenied', label: 'Deny the camera', isPermission: true },
  {
    key: 'isPhotoLibraryDenied',
    label: 'Deny the photo library',
    isPermission: true,
  },
  { key: 'isOffline', label: 'Go offline', isPermission: false },
  { key: 'isDiskFull', label: 'Fill the disk', isPermission: false },
] as const;

const AI_MODES = ['canned', 'slow', 'failing'] as const;

export function DeviceControls({
  onPermissionChange,
}: {
  onPermissionChange(): void;
}) {
  const [simulation, setSimulation] = useState(getSimulation);
  useEffect(
    () => subscribeToSimulation(() => setSimulation(getSimulation())),
    [],
  );

  function toggleCondition({ key, isPermission }: (typeof CONDITIONS)[number]) {
    updateSimulation({ [key]: !simulation[key] });
    if (isPermission) {
      onPermissionChange();
    }
  }

  return (
    <fieldset>
      <legend>Device</legend>
      {CONDITIONS.map(condition => (
        <label key={condition.key}>
          {condition.label}
          <input
            type="checkbox"
            checked={simulation[condition.key]}
            onChange={() => toggleCondition(condition)}
          />
        </label>
      ))}
      <label>
        AI replies
        <select
          value={simulation.aiMode}
          disabled={import.meta.env.HAS_CHAT_BACKEND}
          onChange={event =>
            updateSimulation({ aiMode: AI_MODES[event.target.selectedIndex] })
          }
        >
          {AI_MODES.map(mode => (
            <option key={mode}>{mode}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
