import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Draft } from '../contexts/useDraft';
import { Button } from './Button';
import { Columns } from './Columns';
import { DeleteButton } from './DeleteButton';
import { Screen, type ScreenFrameProps } from './Screen';
import { Text } from './Text';
import { useDiscardGuard } from './useDiscardGuard';

type Write = () => Promise<unknown>;

interface EditorFrameProps<Values, Output> extends Omit<
  ScreenFrameProps,
  'footer'
> {
  draft: Draft<Values, Output>;
  /** A new record can be saved with its default values. */
  isNew?: boolean;
  canSave?: boolean;
  onSave(output: Output): Promise<unknown>;
  /** Adds a DeleteButton below the fields. */
  deletion?: { label: string; message: string; onDelete: Write };
}

/**
 * The frame of a draft editor. It closes after a successful write. After a failed
 * one it keeps the draft; the database mutation has already shown the error.
 */
export function EditorFrame<Values, Output>({
  draft,
  isNew = false,
  canSave = true,
  onSave,
  deletion,
  children,
  ...screenProps
}: EditorFrameProps<Values, Output>) {
  const navigation = useNavigation();
  const closeScreen = useDiscardGuard(draft.isDirty);
  const {
    mutate: writeAndClose,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (write: Write) => write(),
    onSuccess: closeScreen,
  });
  const isBusy = isPending || isSuccess;

  function saveDraft() {
    const output = draft.submit();
    if (output !== null) {
      writeAndClose(() => onSave(output));
    }
  }

  const footer =
    draft.isDirty || isNew ? (
      <>
        {draft.hasVisibleErrors && (
          <Text role="alert" variant="annotation" color="bad" align="center">
            Not saved yet. Check the fields in red.
          </Text>
        )}
        <Columns>
          <Button
            label="Cancel"
            disabled={isBusy}
            onPress={() => navigation.goBack()}
          />
          <Button
            type="primary"
            icon="content-save-outline"
            label="Save"
            disabled={isBusy || !canSave}
            onPress={saveDraft}
          />
        </Columns>
      </>
    ) : (
      <Button label="Done" disabled={isBusy} onPress={closeScreen} />
    );

  return (
    <Screen {...screenProps} footer={footer}>
      {children}
      {deletion && (
        <DeleteButton
          {...deletion}
          disabled={isBusy}
          onDelete={() => writeAndClose(deletion.onDelete)}
        />
      )}
    </Screen>
  );
}
