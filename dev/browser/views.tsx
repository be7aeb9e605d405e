import type { ReactNode } from 'react';

import { PALETTES } from '@/components/ui';
import { getDatePart, getTimePart } from '@/lib/time/local-time';
import type { PdfViewerProps } from '@/types/services/media';
import type { MapViewProps } from '@/types/services/places';
import type { DateTimePickerProps } from '@/types/services/system';

export function DateTimeInput({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const palette = PALETTES[colorScheme];

  function changePart(part: string): void {
    if (part === '') return;
    onChange(mode === 'date' ? `${part}T${getTimePart(value)}` : `${getDatePart(value)}T${part}`);
  }

  return (
    <input
      type={mode}
      aria-label="System picker"
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={mode === 'date' ? getDatePart(value) : getTimePart(value)}
      onChange={(event) => changePart(event.target.value)}
      style={{
        colorScheme,
        width: '100%',
        padding: 20,
        borderRadius: 18,
        background: palette.surface,
        color: palette.foreground,
        font: '26px Jost_600SemiBold',
      }}
    />
  );
}

export function SchematicMap({ colorScheme }: MapViewProps): ReactNode {
  const palette = PALETTES[colorScheme];
  return (
    <svg viewBox="0 0 320 144" width="100%" height="100%" preserveAspectRatio="xMidYMid slice">
      <g transform="rotate(-18 160 72)">
        <rect x="196" y="54" width="48" height="36" rx="4" fill={palette['primary-container']} />
        <path
          d="M-40 0H360M-40 48H360M-40 96H360M-40 144H360M10-60V200M70-60V200M130-60V200M190-60V200M250-60V200M310-60V200"
          stroke={palette.surface}
          strokeWidth="7"
        />
      </g>
      <circle cx="160" cy="72" r="20" fill={palette.primary} opacity="0.25" />
      <circle
        cx="160"
        cy="72"
        r="8"
        fill={palette.primary}
        stroke={palette.surface}
        strokeWidth="3"
      />
    </svg>
  );
}

export function PdfFrame({ uri }: PdfViewerProps): ReactNode {
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
