const LIGHT_COLORS = {
  background: '#FAFAF9',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F5F4',
  surfacePressed: '#E7E5E4',
  controlSurface: '#F0EFED',
  border: '#E7E5E4',
  controlBorder: '#78716C',
  text: '#1C1917',
  textMuted: '#57534E',
  accent: '#FBBF24',
  onAccent: '#1C1917',
  accentText: '#92400E',
  accentSurface: '#FEF3C7',
  okText: '#166534',
  okSurface: '#DCFCE7',
  okMeter: '#16A34A',
  lowMeter: '#D97706',
  dangerText: '#B91C1C',
  dangerSurface: '#FEE2E2',
  onDanger: '#FFFFFF',
  meterTrack: '#E7E5E4',
  scrim: 'rgba(12, 10, 9, 0.6)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0C0A09',
  surface: '#1C1917',
  surfaceMuted: '#292524',
  surfacePressed: '#35302D',
  controlSurface: '#292524',
  border: '#292524',
  controlBorder: '#78716C',
  text: '#FAFAF9',
  textMuted: '#A8A29E',
  accent: '#FBBF24',
  onAccent: '#1C1917',
  accentText: '#FBBF24',
  accentSurface: '#33270B',
  okText: '#4ADE80',
  okSurface: '#10291A',
  okMeter: '#4ADE80',
  lowMeter: '#F59E0B',
  dangerText: '#F87171',
  dangerSurface: '#3A1515',
  onDanger: '#1C1917',
  meterTrack: '#44403C',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ColorScheme = keyof typeof COLORS;

export type Tone = 'neutral' | 'ok' | 'warning' | 'danger';

export const TONES: Record<Tone, { text: ColorName; surface: ColorName }> = {
  neutral: { text: 'textMuted', surface: 'surfaceMuted' },
  ok: { text: 'okText', surface: 'okSurface' },
  warning: { text: 'accentText', surface: 'accentSurface' },
  danger: { text: 'dangerText', surface: 'dangerSurface' },
};

/** No amber or green, which stand for a status. */
const AVATAR_HUES = [18, 175, 200, 228, 262, 295, 335];

export function getAvatarColors(
  name: string,
  scheme: ColorScheme,
): { text: string; surface: string } {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  const hue = AVATAR_HUES[hash % AVATAR_HUES.length] ?? 0;
  return scheme === 'light'
    ? { text: `hsl(${hue}, 65%, 26%)`, surface: `hsl(${hue}, 68%, 92%)` }
    : { text: `hsl(${hue}, 85%, 80%)`, surface: `hsl(${hue}, 35%, 20%)` };
}
