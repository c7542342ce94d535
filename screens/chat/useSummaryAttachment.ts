import { useBoardWithPedals } from '../../contexts/queries/boards';
import { useInstrumentSummary } from '../../contexts/queries/instrumentRecords';
import { formatBoardSummary } from '../../model/boardSummary';
import type { ChatAttachment, ChatKind } from '../../model/chatRequest';

/** The current summary of a thread's board or instrument. It is null once that is deleted. */
export function useSummaryAttachment(
  kind: ChatKind,
  contextId: string | null,
): { attachment: ChatAttachment | null; isLoading: boolean } {
  const isRig = kind === 'rig';
  const boardQuery = useBoardWithPedals(isRig ? contextId : null);
  const instrumentQuery = useInstrumentSummary(isRig ? null : contextId);
  const text = boardQuery.data
    ? formatBoardSummary(boardQuery.data.board, boardQuery.data.pedals)
    : instrumentQuery.data;
  return {
    attachment: text ? { type: isRig ? 'board' : 'instrument', text } : null,
    isLoading: boardQuery.isPending || instrumentQuery.isPending,
  };
}
