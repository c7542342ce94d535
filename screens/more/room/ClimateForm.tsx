import {
  useRemoveClimateReading,
  useSaveClimateReading,
} from '../../../contexts/queries/climateReadings';
import { useSettings, useUpdateSettings } from '../../../contexts/settings';
import { useDraft } from '../../../contexts/useDraft';
import { DateField } from '../../../controls/DateField';
import { EditorFrame } from '../../../controls/EditorFrame';
import { NumberField } from '../../../controls/NumberField';
import { SegmentedControl } from '../../../controls/SegmentedControl';
import {
  createClimateDraftSchema,
  createClimateReading,
  HUMIDITY_SPEC,
  type ClimateReading,
} from '../../../model/climateReading';
import { createId } from '../../../model/createId';
import {
  TEMPERATURE_SPECS,
  TEMPERATURE_UNIT_OPTIONS,
  type TemperatureUnit,
} from '../../../model/temperature';
import { formatNumberInput } from '../../../text/formatNumber';
import { PlaceField } from './PlaceField';

interface ClimateFormProps {
  /** Null for a new reading. */
  reading: ClimateReading | null;
  defaultPlace: string;
  onSaved(reading: ClimateReading): void;
}

function formatTemperatureInput(
  reading: ClimateReading | null,
  tempUnit: TemperatureUnit,
): string {
  return formatNumberInput(
    reading?.tempC ?? null,
    TEMPERATURE_SPECS[tempUnit].unit,
  );
}

export function ClimateForm({
  reading,
  defaultPlace,
  onSaved,
}: ClimateFormProps) {
  const { tempUnit } = useSettings();
  const updateSettings = useUpdateSettings();
  const { mutateAsync: saveReading } = useSaveClimateReading();
  const { mutateAsync: removeReading } = useRemoveClimateReading();
  const draft = useDraft(createClimateDraftSchema(tempUnit), {
    humidityPct: formatNumberInput(
      reading?.humidityPct ?? null,
      HUMIDITY_SPEC.unit,
    ),
    tempC: formatTemperatureInput(reading, tempUnit),
    takenAt: reading?.takenAt ?? Date.now(),
    place: reading?.place ?? defaultPlace,
  });
  const isTemperatureUnedited =
    draft.values.tempC === formatTemperatureInput(reading, tempUnit);

  // A stored temperature is converted. A typed number is kept, and read in the new unit.
  function changeUnit(newUnit: TemperatureUnit) {
    if (isTemperatureUnedited) {
      draft.setValues({ tempC: formatTemperatureInput(reading, newUnit) });
    }
    updateSettings({ tempUnit: newUnit });
  }

  async function saveFields(fields: Omit<ClimateReading, 'id' | 'flag'>) {
    // The displayed temperature is rounded, so parsing it back could alter the stored one.
    const { tempC } = reading && isTemperatureUnedited ? reading : fields;
    const id = reading?.id ?? createId();
    onSaved(await saveReading(createClimateReading({ ...fields, id, tempC })));
  }

  return (
    <EditorFrame
      title={reading ? 'Edit reading' : 'New reading'}
      draft={draft}
      isNew={!reading}
      onSave={saveFields}
      deletion={
        reading
          ? {
              label: 'Delete reading',
              message: 'It is removed from the timeline and the chart.',
              onDelete: () => removeReading(reading.id),
            }
          : undefined
      }
    >
      <NumberField
        label="Humidity"
        spec={HUMIDITY_SPEC}
        autoFocus={!reading}
        {...draft.bindField('humidityPct')}
      />
      <NumberField
        label="Temperature"
        spec={TEMPERATURE_SPECS[tempUnit]}
        {...draft.bindField('tempC')}
      />
      <SegmentedControl
        label="Temperature unit"
        options={TEMPERATURE_UNIT_OPTIONS}
        value={tempUnit}
        onChange={changeUnit}
      />
      <PlaceField {...draft.bindField('place')} />
      <DateField label="Time" mode="datetime" {...draft.bindField('takenAt')} />
    </EditorFrame>
  );
}
