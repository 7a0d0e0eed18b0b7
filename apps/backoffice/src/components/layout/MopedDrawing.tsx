import type { ReactNode } from 'react';

export function MopedDrawing({ width }: { width: number | string }): ReactNode {
  return (
    <svg
      viewBox="0 0 260 140"
      width={width}
      fill="none"
      strokeWidth={3}
      strokeLinejoin="round"
      aria-hidden
    >
      <path
        d="M14 58h34M6 78h30M16 98h22"
        stroke="var(--brand)"
        transform="skewX(-12) translate(18)"
      />
      <g stroke="var(--muted)">
        <path d="M70 106a22 22 0 1 0 42 0" />
        <circle cx="214" cy="112" r="22" />
        <circle cx="214" cy="112" r="6" />
        <path d="M64 34h30l6 6v16H58V40zM76 68l6-8h56l6 12H76z" />
        <path d="m214 112-22-80M176 22h20l6 10h-14M184 22l-6-14h-8" />
      </g>
      <path
        d="m58 106 6-22 12-12h64l-6 22 8 8h26l14-18-4-44 12-4 16 44-18 18-10 14h-44l-6-6z"
        stroke="var(--brand)"
      />
      <path d="m204 44 8-2 4 12-8 2" stroke="var(--brand)" />
    </svg>
  );
}
