import type { ColorToken } from './theme/palette';

export const TONE_STYLES = {
  solid: { className: 'bg-primary', color: 'on-primary' },
  primary: { className: 'bg-primary-container', color: 'primary' },
  neutral: { className: 'bg-surface-variant', color: 'muted-foreground' },
  warning: { className: 'bg-warning-container', color: 'warning' },
  error: { className: 'bg-error-container', color: 'error' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONE_STYLES;
