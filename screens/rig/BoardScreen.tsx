import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useBoardWithPedals } from '../../contexts/queries/boards';
import { useServices } from '../../contexts/services';
import { showErrorToast } from '../../contexts/toast';
import { IconButton } from '../../controls/IconButton';
import { QueryScreen } from '../../controls/QueryScreen';
import { Screen } from '../../controls/Screen';
import { formatBoardSummary } from '../../model/boardSummary';
import type { ScreenProps } from '../../routes';
import type { BoardWithPedals } from '../../services/database/boardQueries';
import { AiButton } from '../chat/AiButton';
import { ChainFooter } from './ChainFooter';
import { PedalChain } from './PedalChain';
import { PowerPanel } from './PowerPanel';

export default function BoardScreen({
  navigation,
  route,
}: ScreenProps<'Board'>) {
  const boardQuery = useBoardWithPedals(route.params.boardId);
  const isDeleted = boardQuery.data === null;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) {
        navigation.goBack();
      }
    }, [isDeleted, navigation]),
  );

  return (
    <QueryScreen title="Board" query={boardQuery}>
      {stored => stored && <LoadedBoard {...stored} />}
    </QueryScreen>
  );
}

function LoadedBoard({ board, pedals }: BoardWithPedals) {
  const navigation = useNavigation();
  const { sharing } = useServices();

  function shareBoard() {
    sharing
      .shareText(board.name, formatBoardSummary(board, pedals))
      .catch(error => showErrorToast(error, 'The board couldn’t be shared.'));
  }

  return (
    <Screen
      title={board.name}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit board"
            onPress={() =>
              navigation.navigate('BoardEditor', { boardId: board.id })
            }
          />
          <IconButton
            icon="share-variant-outline"
            label="Share board"
            onPress={shareBoard}
          />
        </>
      }
      panel={<PowerPanel board={board} pedals={pedals} />}
      footer={
        <AiButton
          icon="message-text-outline"
          label="Ask assistant"
          onPress={() =>
            navigation.navigate('Chat', { kind: 'rig', contextId: board.id })
          }
        />
      }
    >
      <PedalChain
        board={board}
        pedals={pedals}
        footer={<ChainFooter board={board} pedals={pedals} />}
      />
    </Screen>
  );
}
