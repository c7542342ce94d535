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
import { QueryScreen } from '../../controls/QueryScreen';
import { TextField } from '../../controls/TextField';
import { boardDraftSchema, copyBoard, createBoard } from '../../model/board';
import type { ScreenProps } from '../../routes';
import type { BoardWithPedals } from '../../services/database/boardQueries';

export default function BoardEditorScreen({
  route,
}: ScreenProps<'BoardEditor'>) {
  const boardQuery = useBoardWithPedals(route.params.boardId ?? null);
  return (
    <QueryScreen title="Board" query={boardQuery}>
      {stored => <BoardForm stored={stored} />}
    </QueryScreen>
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
  const draft = useDraft(boardDraftSchema, { name: board?.name ?? '' });

  async function saveName(name: string) {
    const savedBoard = board ? { ...board, name } : createBoard(name);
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
      onSave={({ name }) => saveName(name)}
      deletion={
        board && {
          label: 'Delete board',
          message: `${board.name} and its pedals are removed. Chats about it are kept.`,
          onDelete: () => removeBoard(board.id),
        }
      }
    >
      <TextField
        label="Name"
        placeholder="Gig board, home board…"
        autoFocus={!board}
        {...draft.bindField('name')}
      />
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
