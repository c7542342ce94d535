import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useReorderPedals } from '../../contexts/queries/boards';
import { EmptyState } from '../../controls/EmptyState';
import type { BoardWithPedals } from '../../services/database/boardQueries';
import { spacing } from '../../theme';
import { PedalRow } from './PedalRow';

const DRAG_THRESHOLD = 4;

export function PedalChain({
  board,
  pedals,
  footer,
}: BoardWithPedals & { footer: ReactElement }) {
  const navigation = useNavigation();
  const reorderPedals = useReorderPedals(board.id);
  // A vertical-only pan leaves the horizontal back swipe to the navigator.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    [],
  );

  function movePedal(fromIndex: number, toIndex: number) {
    reorderPedals(reorderItems(pedals, fromIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(
      `${pedals[fromIndex].name} is now ${toIndex + 1} of ${pedals.length}`,
    );
  }

  return (
    <ReorderableList
      data={pedals}
      keyExtractor={pedal => pedal.id}
      panGesture={panGesture}
      onReorder={({ from, to }) => movePedal(from, to)}
      renderItem={({ item, index }) => (
        <PedalRow
          pedal={item}
          isFirst={index === 0}
          isLast={index === pedals.length - 1}
          onPress={() =>
            navigation.navigate('PedalEditor', {
              boardId: board.id,
              pedalId: item.id,
            })
          }
          onMove={indexOffset => movePedal(index, index + indexOffset)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="audio-input-stereo-minijack"
          title="No pedals yet"
          message="Add them in order, from the guitar to the amp."
        />
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={pedals.length > 0 && styles.footer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: { flexGrow: 1 },
});
