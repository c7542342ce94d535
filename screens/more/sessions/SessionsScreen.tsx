import type { ScreenProps } from '../../../routes';
import { SessionBrowser } from './SessionBrowser';

export default function SessionsScreen({
  navigation,
}: ScreenProps<'Sessions'>) {
  return (
    <SessionBrowser
      title="Sessions"
      onSelect={({ id }) => navigation.navigate('Session', { sessionId: id })}
    />
  );
}
