import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSessionSearch } from '../../../contexts/queries/sessions';
import { Button } from '../../../controls/Button';
import { EmptyState } from '../../../controls/EmptyState';
import { ListRow } from '../../../controls/ListRow';
import { RecordList } from '../../../controls/RecordList';
import { Screen } from '../../../controls/Screen';
import { TextInput } from '../../../controls/TextInput';
import { createId } from '../../../model/createId';
import {
  createEmptySession,
  formatSessionTitle,
  listSessionDetails,
  type Session,
} from '../../../model/session';
import { formatDateTime } from '../../../text/formatDate';
import { spacing } from '../../../theme';

const MAX_QUERY_LENGTH = 200;

const NO_SESSIONS = {
  icon: 'notebook-outline',
  title: 'No sessions yet',
  message:
    'Catch an idea before it goes: chords, tab, a photo or a quick recording.',
} as const;

const NO_MATCHES = {
  icon: 'magnify',
  title: 'No session matches',
  message: 'Search looks in titles, keys, chords and tab. Try fewer words.',
} as const;

interface SessionBrowserProps {
  title: string;
  header?: ReactNode;
  /** For "New session", receives a session that is not stored yet. */
  onSelect(session: Session): void;
}

export function SessionBrowser({
  title,
  header,
  onSelect,
}: SessionBrowserProps) {
  const [query, setQuery] = useState('');
  const sessionsQuery = useSessionSearch(query);
  return (
    <Screen
      title={title}
      isScrollable={false}
      panel={
        <TextInput
          label="Search sessions"
          placeholder="Search"
          enterKeyHint="search"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
      }
      footer={
        <Button
          type="primary"
          icon="plus"
          label="New session"
          onPress={() => onSelect(createEmptySession(createId()))}
        />
      }
    >
      <RecordList
        query={sessionsQuery}
        header={header}
        renderItem={session => (
          <ListRow
            title={formatSessionTitle(session)}
            subtitle={[
              ...listSessionDetails(session),
              formatDateTime(session.updatedAt),
            ].join(' · ')}
            onPress={() => onSelect(session)}
          />
        )}
        emptyState={
          <EmptyState {...(query.trim() === '' ? NO_SESSIONS : NO_MATCHES)} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm },
});
