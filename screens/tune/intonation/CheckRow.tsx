import { useRemoveIntonationCheck } from '../../../contexts/queries/intonationChecks';
import { useSettings } from '../../../contexts/settings';
import { DeleteButton } from '../../../controls/DeleteButton';
import { ExpandableRow } from '../../../controls/ExpandableRow';
import { Text } from '../../../controls/Text';
import {
  evaluateIntonation,
  type IntonationCheck,
} from '../../../model/intonationCheck';
import { summarizeIntonation } from '../../../model/intonationText';
import { formatDateTime } from '../../../text/formatDate';
import { formatNote, noteToMidi } from '../../../theory/notes';
import { formatSetup } from '../formatSetup';
import { StringResult } from './StringResult';

export function CheckRow({ check }: { check: IntonationCheck }) {
  const { accidentals } = useSettings();
  const removeCheck = useRemoveIntonationCheck();
  return (
    <ExpandableRow
      title={summarizeIntonation(check)}
      subtitle={formatDateTime(check.takenAt)}
    >
      {evaluateIntonation(check).map((result, stringIndex) => (
        <StringResult
          key={stringIndex}
          note={formatNote(noteToMidi(check.notes[stringIndex]), accidentals)}
          result={result}
          status="Skipped"
        />
      ))}
      <Text variant="caption" color="dim">
        {formatSetup(check)}
      </Text>
      <DeleteButton
        label="Delete check"
        message="Its results will be removed for good."
        onDelete={() => removeCheck.mutate(check.id)}
      />
    </ExpandableRow>
  );
}
