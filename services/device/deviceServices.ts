import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getVersion } from 'react-native-device-info';
import { createHttpAiClient } from '../chat/httpAiClient';
import type { Services } from '../Services';
import { createDeviceAudio } from './audio/deviceAudio';
import { createDeviceConnectivity } from './deviceConnectivity';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileStore } from './deviceFileStore';
import { createDeviceKeepAwake } from './deviceKeepAwake';
import { devicePermissions } from './devicePermissions';
import { devicePhotoPicker } from './devicePhotoPicker';
import { deviceSharing } from './deviceSharing';
import { openDeviceSqlConnection } from './deviceSqlConnection';

export function createDeviceServices(chatBackendUrl: string | null): Services {
  const { audioOutput, audioSource } = createDeviceAudio();
  return {
    aiClient: createHttpAiClient(chatBackendUrl),
    appVersion: getVersion(),
    audioOutput,
    audioSource,
    connectivity: createDeviceConnectivity(),
    DatePicker: DeviceDatePicker,
    documentPicker: deviceDocumentPicker,
    files: deviceFileStore,
    keepAwake: createDeviceKeepAwake(),
    keyValueStore: createAsyncStorage('settings'),
    openSqlConnection: openDeviceSqlConnection,
    permissions: devicePermissions,
    photoPicker: devicePhotoPicker,
    sharing: deviceSharing,
  };
}
