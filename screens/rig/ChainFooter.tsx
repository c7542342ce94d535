import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../controls/Button';
import { Columns } from '../../controls/Columns';
import type { BoardWithPedals } from '../../services/database/boardQueries';
import { spacing } from '../../theme';
import { AiButton } from '../chat/AiButton';
import { BoardNotices } from './BoardNotices';
import { FixOrderButton } from './FixOrderButton';

const PRESET_QUESTIONS = [
  { label: 'Rig profile', draftText: 'Give me a rig profile of this board.' },
  {
    label: 'Budget version',
    draftText: 'Build a budget version of this board.',
  },
  { label: 'Dream version', draftText: 'Build a dream version of this board.' },
];

export function ChainFooter({ board, pedals }: BoardWithPedals) {
  const navigation = useNavigation();
  const boardId = board.id;
  return (
    <View style={styles.footer}>
      <BoardNotices pedals={pedals} />
      <Columns>
        <Button
          icon="plus"
          label="Add pedal"
          type={pedals.length === 0 ? 'primary' : 'outline'}
          onPress={() => navigation.navigate('PedalEditor', { boardId })}
        />
        {pedals.length > 1 && <FixOrderButton board={board} pedals={pedals} />}
      </Columns>
      {pedals.length > 0 && (
        <Columns style={styles.presets}>
          {PRESET_QUESTIONS.map(({ label, draftText }) => (
            <AiButton
              key={label}
              isNarrow
              label={label}
              onPress={() =>
                navigation.navigate('Chat', {
                  kind: 'rig',
                  contextId: boardId,
                  draftText,
                })
              }
            />
          ))}
        </Columns>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
  presets: { marginTop: 'auto' },
});
