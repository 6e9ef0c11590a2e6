import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import type { CallStream } from '../../src/device/callMedia';

export interface StreamVideoProps {
  stream: CallStream;
  label: string;
  style?: CSSProperties;
}

export function StreamVideo({
  stream,
  label,
  style,
}: StreamVideoProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    video.current!.srcObject = stream as MediaStream;
  }, [stream]);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-label={label}
      style={style}
    />
  );
}
