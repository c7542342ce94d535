import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import {
  useBoardWithPedals,
  useInsertBoard,
  useRemoveBoard,
  useSaveBoard,
} from '../../contexts/queries/boards';
import { showToast } from '../../contexts/toast';
import { useDraft } from '../../contexts/useDraft';
import { Button } from '../../controls/Button';
import { EditorFrame } from '../../controls/EditorFrame';
import { NumberField } from '../../controls/NumberField';
import { QueryView } from '../../controls/QueryView';
import { Text } from '../../controls/Text';
import { TextField } from '../../controls/TextField';
import {
  boardDraftSchema,
  copyBoard,
  createBoard,
  SUPPLY_SPEC,
  updateBoard,
  type BoardDetails,
} from '../../model/board';
import type { ScreenProps } from '../../routes';
import type { BoardWithPedals } from '../../services/database/boardQueries';
import { formatNumberInput } from '../../text/formatNumber';

export default function BoardEditorScreen({
  route,
}: ScreenProps<'BoardEditor'>) {
  const boardQuery = useBoardWithPedals(route.params.boardId ?? null);
  return (
    <QueryView query={boardQuery}>
      {stored => <BoardForm stored={stored} />}
    </QueryView>
  );
}

/** Inserts the board's screen below the editor, so that closing the editor opens the board. */
function insertBoardRoute(state: NavigationState, boardId: string) {
  const routes = [
    ...state.routes.slice(0, -1),
    { name: 'Board', params: { boardId } },
    ...state.routes.slice(-1),
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function BoardForm({ stored }: { stored: BoardWithPedals | null }) {
  const navigation = useNavigation();
  const { mutateAsync: saveBoard } = useSaveBoard();
  const { mutateAsync: removeBoard } = useRemoveBoard();
  const board = stored?.board;
  const draft = useDraft(boardDraftSchema, {
    name: board?.name ?? '',
    supplyMa: formatNumberInput(board?.supplyMa ?? null, SUPPLY_SPEC.unit),
  });

  async function saveDetails(details: BoardDetails) {
    const savedBoard = board
      ? updateBoard(board, details)
      : createBoard(details);
    await saveBoard(savedBoard);
    if (!board) {
      navigation.dispatch(state => insertBoardRoute(state, savedBoard.id));
    }
  }

  return (
    <EditorFrame
      title={board ? 'Edit board' : 'New board'}
      draft={draft}
      isNew={!board}
      onSave={saveDetails}
      deletion={
        board && {
          label: 'Delete board',
          message: `${board.name} and its pedals are removed. Chats about it are kept.`,
          onDelete: () => removeBoard(board.id),
        }
      }
    >
      <TextField label="Name" {...draft.bindField('name')} />
      <NumberField
        label="Supply capacity"
        spec={SUPPLY_SPEC}
        {...draft.bindField('supplyMa')}
      />
      <Text variant="caption" color="dim">
        The total mA on your power supply’s label. Leave it empty if you don’t
        know.
      </Text>
      {stored && <DuplicateButton {...stored} disabled={draft.isDirty} />}
    </EditorFrame>
  );
}

function DuplicateButton({
  board,
  pedals,
  disabled,
}: BoardWithPedals & { disabled: boolean }) {
  const navigation = useNavigation();
  const insertion = useInsertBoard();

  function showBoardList() {
    showToast('success', 'Board duplicated');
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <Button
      icon="content-copy"
      label="Duplicate board"
      disabled={disabled || insertion.isPending}
      onPress={() =>
        insertion.mutate(
          { board: copyBoard(board), pedals },
          { onSuccess: showBoardList },
        )
      }
    />
  );
}
