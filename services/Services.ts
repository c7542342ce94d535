import type { AiClient } from './AiClient';
import type { AudioOutput } from './AudioOutput';
import type { AudioSource } from './AudioSource';
import type { Connectivity } from './Connectivity';
import type { DatePicker } from './DatePicker';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStore } from './FileStore';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStore } from './KeyValueStore';
import type { Permissions } from './Permissions';
import type { PhotoPicker } from './PhotoPicker';
import type { Sharing } from './Sharing';
import type { SqlConnection } from './SqlConnection';

/** Everything the app needs from its host. The entry point passes this to App. */
export interface Services {
  aiClient: AiClient;
  appVersion: string;
  audioOutput: AudioOutput;
  audioSource: AudioSource;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  documentPicker: DocumentPicker;
  files: FileStore;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  openSqlConnection(): Promise<SqlConnection>;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  sharing: Sharing;
}
