export type Tone = 'action' | 'success' | 'warning' | 'danger' | 'premium' | 'neutral';

type ToneColors = {
  /** Text and icons. */
  text: string;
  /** The background behind that text. */
  tint: string;
  /** Rings and bars. */
  fill: string;
};

export type Palette = Record<Tone, ToneColors> & {
  isDark: boolean;
  page: string;
  panel: string;
  outline: string;
  controlOutline: string;
  text: string;
  mutedText: string;
  /** Text on a tone's `text` color, as in a filled button. */
  inverseText: string;
  backdrop: string;
};

/** The same in both themes: the logo, the daily goal card and the background of figures. */
export const FIXED_COLORS = {
  brand: '#1A5CD0',
  brandTrack: '#5F8DDE',
  white: '#FFFFFF',
} as const;

function buildTone(text: string, tint: string, fill = text): ToneColors {
  return { text, tint, fill };
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: '#FFFFFF',
  panel: '#F5F7FB',
  outline: '#E3E8F0',
  controlOutline: '#8590A0',
  text: '#14181F',
  mutedText: '#545D6C',
  inverseText: '#FFFFFF',
  backdrop: '#14181F80',
  action: buildTone('#1A5CD0', '#ECF2FD'),
  success: buildTone('#137546', '#E7F5EE'),
  warning: buildTone('#8A5800', '#FCF4E1', '#CC8200'),
  danger: buildTone('#BE2A2A', '#FCECEC'),
  premium: buildTone('#6B35D6', '#F2EDFD'),
  neutral: buildTone('#545D6C', '#F5F7FB'),
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#0F131A',
  panel: '#1A202B',
  outline: '#2A3240',
  controlOutline: '#6B7687',
  text: '#EDF0F5',
  mutedText: '#A4ADBC',
  inverseText: '#0F131A',
  backdrop: '#000000B3',
  action: buildTone('#86B2FF', '#16263F'),
  success: buildTone('#5FD39A', '#122C21'),
  warning: buildTone('#F0BD5A', '#30260F'),
  danger: buildTone('#FF9090', '#381A1C'),
  premium: buildTone('#BFA3FF', '#271E40'),
  neutral: buildTone('#A4ADBC', '#1A202B'),
};
