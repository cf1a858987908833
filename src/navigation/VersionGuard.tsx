import type { ReactElement, ReactNode } from 'react';
import { IncompatibleVersionScreen } from '../screens/system/IncompatibleVersionScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsClientUnsupported } from '../store/sessionSlice';
import { CoverHost } from './CoverHost';

export interface VersionGuardProps {
  children: ReactNode;
}

/** Covers `children` while the server rejects this app version. */
export function VersionGuard({ children }: VersionGuardProps): ReactElement {
  const isClientUnsupported = useAppSelector(selectIsClientUnsupported);
  return (
    <CoverHost
      cover={
        isClientUnsupported ? (
          <IncompatibleVersionScreen reason="unsupportedClient" />
        ) : null
      }
    >
      {children}
    </CoverHost>
  );
}
