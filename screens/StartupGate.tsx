import type { ReactNode } from 'react';
import { DatabaseContext } from '../contexts/database';
import { SettingsContext } from '../contexts/settings';
import { ThemeProvider } from '../contexts/theme';
import { useStartup } from '../contexts/useStartup';
import { FailureView } from '../controls/FailureView';
import { LoadingView } from '../controls/LoadingView';
import { SchemaTooNewError } from '../services/database/migrate';

const SCHEMA_TOO_NEW_TEXT = {
  title: 'Update Strumwright',
  message:
    'Your data was saved by a newer version of the app. It is untouched, and will open once you update.',
};

const OPEN_FAILED_TEXT = {
  title: 'Your data couldn’t be opened',
  message:
    'Nothing has been deleted. Check that the phone has free space, then try again.',
};

/** Renders `children` once the database and settings are available, and provides both. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { database, settings, error, retry } = useStartup();
  if (error) {
    const text =
      error instanceof SchemaTooNewError
        ? SCHEMA_TOO_NEW_TEXT
        : OPEN_FAILED_TEXT;
    return <FailureView {...text} onRetry={retry} />;
  }
  if (!database || !settings) {
    return <LoadingView />;
  }
  return (
    <DatabaseContext value={database}>
      <SettingsContext value={settings}>
        <ThemeProvider preference={settings.theme}>{children}</ThemeProvider>
      </SettingsContext>
    </DatabaseContext>
  );
}
