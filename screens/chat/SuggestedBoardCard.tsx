import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  useBoardWithPedals,
  useInsertBoard,
} from '../../contexts/queries/boards';
import { usePalette } from '../../contexts/theme';
import { Button } from '../../controls/Button';
import { Text } from '../../controls/Text';
import {
  computeTotalMa,
  formatHeadroom,
  isOverSupply,
} from '../../model/boardPower';
import {
  createBoardFromSuggestion,
  type SuggestedBoard,
} from '../../model/suggestedBoard';
import { sizes, spacing } from '../../theme';
import { PedalSummary } from '../rig/PedalSummary';

interface SuggestedBoardCardProps {
  /** Becomes the saved board's id, so that one reply is saved at most once. */
  messageId: string;
  suggestion: SuggestedBoard;
}

export function SuggestedBoardCard({
  messageId,
  suggestion,
}: SuggestedBoardCardProps) {
  const palette = usePalette();
  const navigation = useNavigation();
  const savedBoard = useBoardWithPedals(messageId);
  const insertion = useInsertBoard();
  const { name, supplyMa, pedals } = suggestion;
  const totalMa = computeTotalMa(pedals);

  function saveBoard() {
    insertion.mutate({
      board: createBoardFromSuggestion(messageId, suggestion),
      pedals,
    });
  }

  return (
    <View style={[styles.card, { borderColor: palette.line }]}>
      <Text role="heading" variant="heading">
        {name}
      </Text>
      {pedals.map((pedal, index) => (
        <PedalSummary key={index} pedal={pedal} />
      ))}
      <Text color={isOverSupply(totalMa, supplyMa) ? 'bad' : 'text'}>
        {totalMa} mA · {formatHeadroom(totalMa, supplyMa)}
      </Text>
      <Text variant="caption" color="dim">
        These figures are the assistant’s estimates. Check each pedal’s label
        before you power it.
      </Text>
      {savedBoard.data ? (
        <Button
          icon="check"
          label="Open saved board"
          onPress={() => navigation.navigate('Board', { boardId: messageId })}
        />
      ) : (
        <Button
          icon="content-save-outline"
          label="Save as new board"
          disabled={savedBoard.isPending || insertion.isPending}
          onPress={saveBoard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: sizes.borderRadius,
  },
});
