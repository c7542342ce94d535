import { useState } from 'react';
import type { Ramp } from '../../../audio/rhythm/ramp';
import { IconButton } from '../../../controls/IconButton';
import { ListRow } from '../../../controls/ListRow';
import { suggestRamp } from '../../../model/ramp';
import { formatRamp } from '../../../text/metronome';
import { ActionRow } from './ActionRow';
import { RampDialog } from './RampDialog';

interface RampRowProps {
  ramp: Ramp | null;
  bpm: number;
  onChange(ramp: Ramp | null): void;
}

export function RampRow({ ramp, bpm, onChange }: RampRowProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // A manual tempo change turns the ramp off, so the dialog offers it again.
  const [lastRamp, setLastRamp] = useState(ramp);
  if (ramp && ramp !== lastRamp) {
    setLastRamp(ramp);
  }

  function submitRamp(newRamp: Ramp) {
    setIsDialogOpen(false);
    onChange(newRamp);
  }

  const rowProps = {
    title: 'Tempo ramp',
    onPress: () => setIsDialogOpen(true),
  };
  return (
    <>
      {ramp ? (
        <ActionRow
          {...rowProps}
          icon={ramp.endBpm < ramp.startBpm ? 'trending-down' : 'trending-up'}
          subtitle={formatRamp(ramp)}
          action={
            <IconButton
              icon="close"
              label="Turn ramp off"
              onPress={() => onChange(null)}
            />
          }
        />
      ) : (
        <ListRow {...rowProps} icon="trending-up" subtitle="Off" />
      )}
      {isDialogOpen && (
        <RampDialog
          initialRamp={lastRamp ?? suggestRamp(bpm)}
          onSubmit={submitRamp}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
