import type { ReactNode } from 'react';

import { FullScreenMessage } from '../../components/FullScreenMessage/FullScreenMessage';

/** Shown from entering the background until the elapsed time is known. */
export function BackgroundCover(): ReactNode {
  return (
    <FullScreenMessage
      title="Farthing"
      message="Your numbers stay on this phone.">
      {null}
    </FullScreenMessage>
  );
}
