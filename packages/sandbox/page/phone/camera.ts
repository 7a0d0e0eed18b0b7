import { palettes } from '@scooter/core';
import { replace, type Frame } from './state';

const SIZE = 960;
const FRAME_MS = 200;

export function fitCamera(frame: Frame): void {
  const device = {
    kind: 'videoinput',
    deviceId: 'sandbox',
    groupId: 'sandbox',
    label: 'Back camera',
  };
  replace(frame.navigator, 'mediaDevices', {
    enumerateDevices: async () => [device],
    getSupportedConstraints: () => ({}),
    getUserMedia: async () => testCardStream(frame),
  });
}

function testCardStream(frame: Frame): MediaStream {
  const canvas = Object.assign(frame.document.createElement('canvas'), {
    width: SIZE,
    height: SIZE,
  });
  const stream = canvas.captureStream();
  // The app mirrors any camera that does not say it faces away.
  for (const track of stream.getTracks()) {
    replace(track, 'getSettings', () => ({ facingMode: 'environment', width: SIZE, height: SIZE }));
  }
  // A canvas gives a video frame only when it is drawn on.
  const timer = frame.setInterval(
    () => (stream.active ? drawTestCard(canvas) : frame.clearInterval(timer)),
    FRAME_MS,
  );
  drawTestCard(canvas);
  return stream;
}

function drawTestCard(canvas: HTMLCanvasElement): void {
  const { ground, line, text, muted } = palettes.dark;
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.fillStyle = ground;
  pen.fillRect(0, 0, SIZE, SIZE);
  pen.fillStyle = line;
  for (let at = 0; at < SIZE; at += 60) {
    pen.fillRect(at, 0, 2, SIZE);
    pen.fillRect(0, at, SIZE, 2);
  }
  pen.textAlign = 'center';
  pen.fillStyle = text;
  pen.font = '600 56px sans-serif';
  pen.fillText('Sandbox camera', SIZE / 2, SIZE / 2);
  pen.fillStyle = muted;
  pen.font = '40px sans-serif';
  pen.fillText('Any picture will do', SIZE / 2, SIZE / 2 + 64);
}
