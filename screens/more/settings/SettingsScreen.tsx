import { View } from 'react-native';
import { useDeleteAllData } from '../../../contexts/queries/backup';
import { useServices } from '../../../contexts/services';
import { useSettings, useUpdateSettings } from '../../../contexts/settings';
import type { FieldBinding } from '../../../contexts/useDraft';
import { DeleteButton } from '../../../controls/DeleteButton';
import { ListRow } from '../../../controls/ListRow';
import { Screen } from '../../../controls/Screen';
import { SegmentedField } from '../../../controls/SegmentedField';
import { SwitchRow } from '../../../controls/SwitchRow';
import { Text } from '../../../controls/Text';
import type { Settings } from '../../../model/settings';
import { TEMPERATURE_UNIT_OPTIONS } from '../../../model/temperature';
import type { ScreenProps } from '../../../routes';
import { ReferencePitchField } from './ReferencePitchField';

const ACCIDENTAL_OPTIONS = [
  { value: 'sharps', label: 'Sharps' },
  { value: 'flats', label: 'Flats' },
] as const;

const LENGTH_OPTIONS = [
  { value: 'mm', label: 'Millimetres' },
  { value: 'inch', label: 'Inches' },
] as const;

const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export default function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>) {
  const deletion = useDeleteAllData();
  const { appVersion } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function bindSetting<Key extends keyof Settings>(
    key: Key,
  ): FieldBinding<Settings[Key]> {
    return {
      value: settings[key],
      onChange: value => updateSettings({ [key]: value }),
    };
  }

  return (
    <Screen title="Settings">
      <ReferencePitchField {...bindSetting('a4Hz')} />
      <SegmentedField
        label="Note names"
        options={ACCIDENTAL_OPTIONS}
        {...bindSetting('accidentals')}
      />
      <SegmentedField
        label="Temperature"
        options={TEMPERATURE_UNIT_OPTIONS}
        {...bindSetting('tempUnit')}
      />
      <SegmentedField
        label="Lengths"
        options={LENGTH_OPTIONS}
        {...bindSetting('lengthUnit')}
      />
      <SegmentedField
        label="Theme"
        options={THEME_OPTIONS}
        {...bindSetting('theme')}
      />
      <View>
        <SwitchRow
          label="Left-handed"
          description="Mirrors the neck and chord shapes"
          {...bindSetting('isLeftHanded')}
        />
        <SwitchRow
          label="AI assistant and doctor"
          description="Sends only what you type and attach, when you ask"
          {...bindSetting('aiEnabled')}
        />
        <ListRow
          title="Backup and export"
          subtitle="Keep a copy, move to a new phone, or export CSV"
          onPress={() => navigation.navigate('Data')}
        />
      </View>
      <DeleteButton
        label="Delete all data"
        message="Every instrument, reading, board, session, photo, clip, chat and setting is removed from this phone. Only a backup can bring them back."
        disabled={deletion.isPending}
        onDelete={() => deletion.mutate()}
      />
      <Text variant="caption" color="dim" align="center">
        Strumwright {appVersion}
      </Text>
    </Screen>
  );
}
