import { type ReactElement, useSyncExternalStore } from 'react';

export const SCREEN_SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
] as const;

export type ScreenSize = (typeof SCREEN_SIZES)[number];

/** The bezel and the page's padding. */
const VERTICAL_MARGIN = 64;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function PhoneFrame({ size }: { size: ScreenSize }): ReactElement {
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const scale = Math.min(1, (windowHeight - VERTICAL_MARGIN) / size.height);
  const screenStyle = {
    width: size.width * scale,
    height: size.height * scale,
  };
  const frameStyle = { transform: `scale(${scale})` };
  return (
    <main className="phone" style={screenStyle}>
      <iframe
        title="Darsxona"
        src="/app.html"
        width={size.width}
        height={size.height}
        style={frameStyle}
      />
    </main>
  );
}
