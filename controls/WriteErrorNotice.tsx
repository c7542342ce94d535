import { getUserMessage } from '../model/UserFacingError';
import { Button } from './Button';
import { Notice } from './Notice';

interface WriteErrorNoticeProps {
  title: string;
  error: unknown;
  onRetry?(): void;
}

export function WriteErrorNotice({
  title,
  error,
  onRetry,
}: WriteErrorNoticeProps) {
  const message = getUserMessage(
    error,
    'Check that the phone has free space, then try again.',
  );
  return (
    <Notice type="error" title={title} message={message}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </Notice>
  );
}
