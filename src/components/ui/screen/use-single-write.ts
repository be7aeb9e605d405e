import { useRef } from 'react';

import { attemptWrite } from '../overlays/attempt-write';

/** Like `attemptWrite`, but ignores calls after a success, such as a tap on a closing screen. */
export function useSingleWrite(): typeof attemptWrite {
  const isWrittenRef = useRef(false);
  return (writeChange) => {
    if (isWrittenRef.current) return false;
    isWrittenRef.current = attemptWrite(writeChange);
    return isWrittenRef.current;
  };
}
