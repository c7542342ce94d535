import type { Draft } from '../contexts/useDraft';
import type { InstrumentForm } from '../model/instrumentForm';
import { PickerField } from './PickerField';
import { SegmentedField } from './SegmentedField';
import { TextField } from './TextField';

const TYPE_OPTIONS = [
  { value: 'guitar', label: 'Guitar' },
  { value: 'bass', label: 'Bass' },
  { value: 'other', label: 'Other' },
] as const;

const GUITAR_KIND_OPTIONS = [
  { value: 'electric', label: 'Electric' },
  { value: 'steelString', label: 'Steel-string acoustic' },
  { value: 'classical', label: 'Classical' },
] as const;

interface InstrumentFieldsProps {
  draft: Draft<InstrumentForm, unknown>;
  onTypeChange?(type: InstrumentForm['type']): void;
}

export function InstrumentFields({
  draft,
  onTypeChange,
}: InstrumentFieldsProps) {
  function selectType(type: InstrumentForm['type']) {
    if (type !== draft.values.type) {
      draft.setValues({ type });
      onTypeChange?.(type);
    }
  }

  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        {...draft.bindField('name')}
      />
      <SegmentedField
        label="Type"
        options={TYPE_OPTIONS}
        value={draft.values.type}
        onChange={selectType}
      />
      {draft.values.type === 'guitar' && (
        <PickerField
          label="Kind of guitar"
          options={GUITAR_KIND_OPTIONS}
          {...draft.bindField('guitarKind')}
        />
      )}
    </>
  );
}
