import {
  useInstrument,
  useRemoveInstrument,
  useSaveInstrument,
} from '../../../contexts/queries/instruments';
import { useTunings } from '../../../contexts/queries/tunings';
import { useDraft } from '../../../contexts/useDraft';
import { useSelection } from '../../../contexts/useSelection';
import { EditorFrame } from '../../../controls/EditorFrame';
import { InstrumentFields } from '../../../controls/InstrumentFields';
import { QueryScreen } from '../../../controls/QueryScreen';
import type { Instrument } from '../../../model/instrument';
import {
  buildInstrument,
  createInstrumentForm,
  getTuningValues,
  instrumentFormSchema,
  suggestTuning,
  type InstrumentForm,
} from '../../../model/instrumentForm';
import type { Tuning } from '../../../model/tuning';
import type { ScreenProps } from '../../../routes';
import { DefaultTuningFields } from './DefaultTuningFields';

const DELETION_MESSAGE =
  'Its tuning readings, intonation checks, setup baselines, setup photos and snag tests are deleted too. Linked sessions stay, without the link.';

interface InstrumentEditorProps {
  instrument: Instrument | null;
  tunings: Tuning[];
}

function InstrumentEditor({ instrument, tunings }: InstrumentEditorProps) {
  const { instrument: selectedInstrument, selectInstrument } = useSelection();
  const { mutateAsync: saveInstrument } = useSaveInstrument();
  const { mutateAsync: removeInstrument } = useRemoveInstrument();
  const draft = useDraft(
    instrumentFormSchema,
    instrument ?? createInstrumentForm(suggestTuning(tunings, 'guitar')),
  );

  async function saveForm(form: InstrumentForm) {
    const record = instrument
      ? { ...instrument, ...form }
      : buildInstrument(form);
    await saveInstrument(record);
    const hasSelectedDefaultChanged =
      record.id === selectedInstrument?.id &&
      record.tuningId !== selectedInstrument.tuningId;
    if (!instrument || hasSelectedDefaultChanged) {
      selectInstrument(record.id);
    }
  }

  const deletion = instrument
    ? {
        label: 'Delete instrument',
        message: DELETION_MESSAGE,
        onDelete: () => removeInstrument(instrument.id),
      }
    : undefined;

  return (
    <EditorFrame
      title={instrument?.name ?? 'New instrument'}
      draft={draft}
      isNew={!instrument}
      onSave={saveForm}
      deletion={deletion}
    >
      <InstrumentFields
        draft={draft}
        onTypeChange={type =>
          draft.setValues(getTuningValues(suggestTuning(tunings, type)))
        }
      />
      <DefaultTuningFields
        form={draft.values}
        tunings={tunings}
        onChange={draft.setValues}
      />
    </EditorFrame>
  );
}

export default function InstrumentEditorScreen({
  route,
}: ScreenProps<'InstrumentEditor'>) {
  const instrumentQuery = useInstrument(route.params.instrumentId);
  const tuningsQuery = useTunings();
  return (
    <QueryScreen title="Instrument" query={tuningsQuery}>
      {tunings => (
        <QueryScreen title="Instrument" query={instrumentQuery}>
          {instrument => (
            <InstrumentEditor instrument={instrument} tunings={tunings} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
