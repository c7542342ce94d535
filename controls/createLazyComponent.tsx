import { useEffect, useState, type ComponentType } from 'react';
import { LoadingView } from './LoadingView';

type LoadState<Props> =
  | { status: 'loading' }
  | { status: 'loaded'; Component: ComponentType<Props> }
  | { status: 'failed'; error: unknown };

/**
 * Evaluates a component's module on first use. React.lazy is not used, because
 * Suspense shows its fallback for at least 300 ms even when the module is local.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let cachedState: LoadState<Props> = { status: 'loading' };

  async function loadComponent(): Promise<LoadState<Props>> {
    try {
      cachedState = {
        status: 'loaded',
        Component: (await loadModule()).default,
      };
      return cachedState;
    } catch (error) {
      return { status: 'failed', error };
    }
  }

  return function LazyComponent(props: Props) {
    const [state, setState] = useState(cachedState);
    useEffect(() => {
      if (state.status === 'loading') {
        loadComponent().then(setState);
      }
    }, [state.status]);

    if (state.status === 'failed') {
      throw state.error;
    }
    return state.status === 'loaded' ? (
      <state.Component {...props} />
    ) : (
      <LoadingView />
    );
  };
}
