import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';

export function AddChordsToSessionButton({
  chordNames,
}: {
  chordNames: string[];
}) {
  const navigation = useNavigation();
  return (
    <Button
      icon="notebook-plus-outline"
      label="Add to a session"
      onPress={() => navigation.navigate('AddChords', { chordNames })}
    />
  );
}
