import { Portal, PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';

type Host = {
  hostName: string;
  hasOverlay: boolean;
  setOverlayCount: Dispatch<SetStateAction<number>>;
};

const HostContext = createContext<Host | undefined>(undefined);

/**
 * Renders overlays above `children`, and hides `children` from screen readers meanwhile.
 * An overlay reads the contexts of its nearest host.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hostName = useId();
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;
  const host = useMemo(() => ({ hostName, hasOverlay, setOverlayCount }), [hostName, hasOverlay]);
  return (
    <HostContext value={host}>
      <View aria-hidden={hasOverlay} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost name={hostName} />
    </HostContext>
  );
}

function useHost(): Host {
  const host = useContext(HostContext);
  if (!host) throw new Error('useHost requires an OverlayHost ancestor');
  return host;
}

export function useHasOverlay(): boolean {
  return useHost().hasOverlay;
}

export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const name = useId();
  const { hostName, setOverlayCount } = useHost();

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal name={name} hostName={hostName}>
      <Fragment key={name}>{children}</Fragment>
    </Portal>
  );
}
