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

type Host = { hostName: string; setOverlayCount: Dispatch<SetStateAction<number>> };

const HostContext = createContext<Host | undefined>(undefined);

/**
 * Renders overlays above `children`, and hides `children` from screen readers meanwhile.
 * An overlay reads the contexts of its nearest host.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hostName = useId();
  const [overlayCount, setOverlayCount] = useState(0);
  const host = useMemo(() => ({ hostName, setOverlayCount }), [hostName]);
  return (
    <HostContext value={host}>
      <View aria-hidden={overlayCount > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost name={hostName} />
    </HostContext>
  );
}

export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const name = useId();
  const host = useContext(HostContext);
  if (!host) throw new Error('Overlay requires an OverlayHost ancestor');

  useEffect(() => {
    host.setOverlayCount((count) => count + 1);
    return () => host.setOverlayCount((count) => count - 1);
  }, [host]);

  return (
    <Portal name={name} hostName={host.hostName}>
      <Fragment key={name}>{children}</Fragment>
    </Portal>
  );
}
