import { Portal, PortalHost } from '@rn-primitives/portal';
import { createContext, Fragment, type ReactNode, useContext, useId } from 'react';

const HostNameContext = createContext<string | undefined>(undefined);

/** Renders overlays above `children`. An overlay reads the contexts of its nearest host. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hostName = useId();
  return (
    <HostNameContext value={hostName}>
      {children}
      <PortalHost name={hostName} />
    </HostNameContext>
  );
}

export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const name = useId();
  const hostName = useContext(HostNameContext);
  return (
    <Portal name={name} hostName={hostName}>
      <Fragment key={name}>{children}</Fragment>
    </Portal>
  );
}
