import { useReducer } from 'react';
import type { z } from 'zod';

interface DraftState<Values> {
  initialValues: Values;
  values: Values;
  wasSubmitted: boolean;
}

type DraftAction<Values> =
  { type: 'change'; changes: Partial<Values> } | { type: 'submit' };

function reduceDraft<Values>(
  state: DraftState<Values>,
  action: DraftAction<Values>,
): DraftState<Values> {
  switch (action.type) {
    case 'change':
      return { ...state, values: { ...state.values, ...action.changes } };
    case 'submit':
      return { ...state, wasSubmitted: true };
  }
}

/** The props that connect a field control to one draft value. */
export interface FieldBinding<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Draft<Values, Output> {
  values: Values;
  isDirty: boolean;
  hasVisibleErrors: boolean;
  setValues(changes: Partial<Values>): void;
  bindField<Key extends keyof Values>(key: Key): FieldBinding<Values[Key]>;
  /** Returns the parsed output, or null after making the field errors visible. */
  submit(): Output | null;
}

/** Holds a form's unsaved values. `initialValues` is read on the first render only. */
export function useDraft<Values extends object, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): Draft<Values, Output> {
  const [state, dispatch] = useReducer(reduceDraft<Values>, {
    initialValues,
    values: initialValues,
    wasSubmitted: false,
  });
  const result = schema.safeParse(state.values);
  const visibleIssues =
    state.wasSubmitted && result.error ? result.error.issues : [];

  function setValues(changes: Partial<Values>) {
    dispatch({ type: 'change', changes });
  }

  return {
    values: state.values,
    isDirty:
      JSON.stringify(state.values) !== JSON.stringify(state.initialValues),
    hasVisibleErrors: visibleIssues.length > 0,
    setValues,
    bindField: key => ({
      value: state.values[key],
      error: visibleIssues.find(issue => issue.path[0] === key)?.message,
      onChange(value) {
        const changes: Partial<Values> = {};
        changes[key] = value;
        setValues(changes);
      },
    }),
    submit() {
      dispatch({ type: 'submit' });
      return result.success ? result.data : null;
    },
  };
}
