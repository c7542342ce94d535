import { useBoardsWithPedals } from '../../contexts/queries/boards';
import { Button } from '../../controls/Button';
import { EmptyState } from '../../controls/EmptyState';
import { IconButton } from '../../controls/IconButton';
import { RecordList } from '../../controls/RecordList';
import { Screen } from '../../controls/Screen';
import type { ScreenProps } from '../../routes';
import { BoardRow } from './BoardRow';

export default function BoardsScreen({ navigation }: ScreenProps<'Boards'>) {
  const boardsQuery = useBoardsWithPedals();
  return (
    <Screen
      title="Rig"
      isScrollable={false}
      actions={
        <IconButton
          icon="message-text-clock-outline"
          label="Rig chats"
          onPress={() => navigation.navigate('ChatThreads', { kind: 'rig' })}
        />
      }
      footer={
        <Button
          type="primary"
          icon="plus"
          label="New board"
          onPress={() => navigation.navigate('BoardEditor', {})}
        />
      }
    >
      <RecordList
        query={boardsQuery}
        emptyState={
          <EmptyState
            icon="amplifier"
            title="No boards yet"
            message="Lay out your pedals to check their order and how much power they need."
          />
        }
        renderItem={({ board, pedals }) => (
          <BoardRow
            board={board}
            pedals={pedals}
            onPress={() => navigation.navigate('Board', { boardId: board.id })}
          />
        )}
      />
    </Screen>
  );
}
