import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { ScannerProps } from './scanner-types';

const FRAME_INTERVAL_MS = 200;
const FRAME_EDGE = 640;

/** Reads the middle square, which is the part that the viewfinder shows. */
function readCode(
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const side = Math.min(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || side === 0) return undefined;
  const [left, top] = [(width - side) / 2, (height - side) / 2];
  context.drawImage(video, left, top, side, side, 0, 0, FRAME_EDGE, FRAME_EDGE);
  const { data } = context.getImageData(0, 0, FRAME_EDGE, FRAME_EDGE);
  return jsQR(data, FRAME_EDGE, FRAME_EDGE, { inversionAttempts: 'dontInvert' })
    ?.data;
}

// Async, so that a page on plain http, which has no `mediaDevices`, rejects.
async function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
}

/** expo-camera's own web scanner would fetch its decoder from another origin. */
export function Scanner({ onCode, onProblem }: ScannerProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);
  const failed = useEffectEvent(onProblem);

  useEffect(() => {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = FRAME_EDGE;
    const camera = openCamera().then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        return stream;
      },
      (error: Error) =>
        failed(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    const timer = setInterval(() => {
      const text = video.current && readCode(video.current, canvas);
      if (text) found(text);
    }, FRAME_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      void camera.then((stream) =>
        stream?.getTracks().forEach((track) => track.stop()),
      );
    };
  }, []);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-label="Camera view"
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  );
}
