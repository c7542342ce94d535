import {
  useAppendPedal,
  usePedal,
  useRemovePedal,
  useUpdatePedal,
} from '../../contexts/queries/boards';
import { useDraft } from '../../contexts/useDraft';
import { EditorFrame } from '../../controls/EditorFrame';
import { NumberField } from '../../controls/NumberField';
import { PickerField } from '../../controls/PickerField';
import { QueryScreen } from '../../controls/QueryScreen';
import { Text } from '../../controls/Text';
import { TextField } from '../../controls/TextField';
import {
  CATEGORY_LABELS,
  changeCategory,
  createPedalDraft,
  CURRENT_SPEC,
  PEDAL_CATEGORIES,
  pedalDraftSchema,
  VOLTAGE_SPEC,
  type Pedal,
} from '../../model/pedal';
import type { ScreenProps } from '../../routes';

const CATEGORY_OPTIONS = PEDAL_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LABELS[value],
}));

const CURRENT_HINTS = {
  entered: 'From the pedal’s label or manual. Enter 0 if it needs no power.',
  typical:
    'Typical for this category. Digital pedals can draw far more, so use the figure on yours.',
  assistant:
    'The draw and voltage are the assistant’s estimates. Use the figures on your pedal.',
};

export default function PedalEditorScreen({
  route,
}: ScreenProps<'PedalEditor'>) {
  const { boardId, pedalId } = route.params;
  const pedalQuery = usePedal(pedalId);
  return (
    <QueryScreen title="Pedal" query={pedalQuery}>
      {pedal => <PedalForm boardId={boardId} pedal={pedal ?? undefined} />}
    </QueryScreen>
  );
}

function PedalForm({ boardId, pedal }: { boardId: string; pedal?: Pedal }) {
  const { mutateAsync: appendPedal } = useAppendPedal();
  const { mutateAsync: updatePedal } = useUpdatePedal();
  const { mutateAsync: removePedal } = useRemovePedal();
  const draft = useDraft(pedalDraftSchema, createPedalDraft(pedal));
  const { category, currentSource } = draft.values;
  return (
    <EditorFrame
      title={pedal ? 'Edit pedal' : 'New pedal'}
      draft={draft}
      isNew={!pedal}
      onSave={details =>
        pedal
          ? updatePedal({ ...pedal, ...details })
          : appendPedal({ ...details, boardId })
      }
      deletion={
        pedal && {
          label: 'Delete pedal',
          message: `${pedal.name} is removed from this board.`,
          onDelete: () => removePedal(pedal.id),
        }
      }
    >
      <PickerField
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={value => draft.setValues(changeCategory(draft.values, value))}
      />
      <TextField
        label="Name"
        placeholder={CATEGORY_LABELS[category]}
        {...draft.bindField('name')}
      />
      <NumberField
        label="Current draw"
        spec={CURRENT_SPEC}
        selectTextOnFocus
        {...draft.bindField('currentMa')}
        onChange={currentMa =>
          draft.setValues({ currentMa, currentSource: 'entered' })
        }
      />
      <Text
        variant="caption"
        color={currentSource === 'entered' ? 'dim' : 'caution'}
      >
        {CURRENT_HINTS[currentSource]}
      </Text>
      <NumberField
        label="Voltage"
        spec={VOLTAGE_SPEC}
        selectTextOnFocus
        {...draft.bindField('voltage')}
      />
    </EditorFrame>
  );
}
