import type { ReactElement } from 'react';
import { LoadError, type LoadErrorProps } from '../LoadError';
import { ScreenScroll } from '../ScreenScroll';

export function ViewerError(props: LoadErrorProps): ReactElement {
  return (
    <ScreenScroll>
      <LoadError {...props} />
    </ScreenScroll>
  );
}
