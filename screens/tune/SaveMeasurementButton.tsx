import { useState } from 'react';
import { Button } from '../../controls/Button';
import type { Tuning } from '../../model/tuning';
import { FirstInstrumentDialog } from './FirstInstrumentDialog';

interface SaveMeasurementButtonProps<Measurement> {
  label: string;
  disabled: boolean;
  /** If undefined, the button asks for a new instrument. */
  instrumentId: string | undefined;
  tuning: Tuning;
  /** Called on press, so sounds heard while the form is open do not change the result. */
  getMeasurement(): Measurement;
  onSave(record: Measurement & { instrumentId: string }): void;
}

export function SaveMeasurementButton<Measurement extends object>({
  label,
  disabled,
  instrumentId,
  tuning,
  getMeasurement,
  onSave,
}: SaveMeasurementButtonProps<Measurement>) {
  const [pendingMeasurement, setPendingMeasurement] =
    useState<Measurement | null>(null);

  function saveMeasurement() {
    if (instrumentId === undefined) {
      setPendingMeasurement(getMeasurement());
    } else {
      onSave({ ...getMeasurement(), instrumentId });
    }
  }

  return (
    <>
      <Button
        icon="content-save-outline"
        label={label}
        disabled={disabled}
        onPress={saveMeasurement}
      />
      {pendingMeasurement && (
        <FirstInstrumentDialog
          tuning={tuning}
          onCancel={() => setPendingMeasurement(null)}
          onCreated={createdId => {
            setPendingMeasurement(null);
            onSave({ ...pendingMeasurement, instrumentId: createdId });
          }}
        />
      )}
    </>
  );
}
