import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Waiting } from '@/components/common/EmptyState';

export type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/** Like React.lazy, without the 300 ms for which Suspense holds a fallback, and with a retry. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  function Screen(props: Props): ReactElement {
    const [{ Loaded, failed }, setState] = useState({ Loaded: loaded, failed: false });
    useEffect(() => {
      if (Loaded || failed) return;
      preload().then(
        (component) => setState({ Loaded: component, failed: false }),
        () => setState({ Loaded: undefined, failed: true }),
      );
    }, [Loaded, failed]);
    return Loaded ? (
      <Loaded {...props} />
    ) : (
      <Waiting failed={failed} retry={() => setState({ Loaded, failed: false })} />
    );
  }
  return Object.assign(Screen, { preload });
}
