import { useState } from 'react';
import {
  useRemoveTuning,
  useSaveTuning,
  useTunings,
} from '../../../contexts/queries/tunings';
import { useDraft } from '../../../contexts/useDraft';
import { EditorFrame } from '../../../controls/EditorFrame';
import { PickerField } from '../../../controls/PickerField';
import { QueryScreen } from '../../../controls/QueryScreen';
import { SwitchRow } from '../../../controls/SwitchRow';
import { TextField } from '../../../controls/TextField';
import {
  createTuningOptions,
  STRING_COUNT_OPTIONS,
} from '../../../controls/tuningOptions';
import { createId } from '../../../model/createId';
import {
  createTuningForm,
  resizeTuning,
  tuningFormSchema,
  type Tuning,
} from '../../../model/tuning';
import type { RouteParams, ScreenProps } from '../../../routes';
import { ShortStringFields } from './ShortStringFields';
import { StringNotesField } from './StringNotesField';

type TuningEditorProps = RouteParams['TuningEditor'] & { tunings: Tuning[] };

// The edited tuning is missing between its deletion and the screen closing.
function getTuningOrFirst(tunings: Tuning[], tuningId: string): Tuning {
  return tunings.find(({ id }) => id === tuningId) ?? tunings[0];
}

function TuningEditor({ tunings, tuningId, isCopy }: TuningEditorProps) {
  const { mutateAsync: saveTuning } = useSaveTuning();
  const { mutateAsync: removeTuning } = useRemoveTuning();
  const [templateId, setTemplateId] = useState(tuningId);
  const tuning = getTuningOrFirst(tunings, tuningId);
  const draft = useDraft(
    tuningFormSchema,
    createTuningForm(tuning, isCopy ? '' : tuning.name),
  );
  const stringCount = draft.values.notes.length;

  function applyTemplate(id: string) {
    setTemplateId(id);
    draft.setValues(
      createTuningForm(getTuningOrFirst(tunings, id), draft.values.name),
    );
  }

  const deletion = {
    label: 'Delete tuning',
    message: 'Readings saved in this tuning stay in your history.',
    onDelete: () => removeTuning(tuningId),
  };

  return (
    <EditorFrame
      title={isCopy ? 'New tuning' : 'Edit tuning'}
      draft={draft}
      isNew={isCopy}
      onSave={form =>
        saveTuning({ ...form, id: isCopy ? createId() : tuningId })
      }
      deletion={isCopy ? undefined : deletion}
    >
      <TextField
        label="Tuning name"
        autoCapitalize="words"
        {...draft.bindField('name')}
      />
      {isCopy && (
        <PickerField
          label="Start from"
          options={createTuningOptions(tunings)}
          value={templateId}
          onChange={applyTemplate}
        />
      )}
      <PickerField
        label="Number of strings"
        options={STRING_COUNT_OPTIONS}
        value={stringCount}
        onChange={count => draft.setValues(resizeTuning(draft.values, count))}
      />
      <StringNotesField {...draft.bindField('notes')} />
      <ShortStringFields
        stringCount={stringCount}
        {...draft.bindField('shortString')}
      />
      <SwitchRow
        label="Paired courses"
        description="Strings are fretted two at a time, as on a 12-string or a mandolin"
        {...draft.bindField('hasPairedCourses')}
      />
      <SwitchRow label="Fretless" {...draft.bindField('isFretless')} />
    </EditorFrame>
  );
}

export default function TuningEditorScreen({
  route,
}: ScreenProps<'TuningEditor'>) {
  const tuningsQuery = useTunings();
  return (
    <QueryScreen title="Tuning" query={tuningsQuery}>
      {tunings => <TuningEditor tunings={tunings} {...route.params} />}
    </QueryScreen>
  );
}
