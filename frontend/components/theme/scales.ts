export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, card: 16, detail: 24, pill: 999 } as const;

export const size = {
  target: 44,
  button: 48,
  largeButton: 54,
  input: 50,
  topBar: 64,
  sidebar: 256,
  narrowContent: 720,
  content: 1200,
  /** From this width, tabs give way to a top bar or sidebar. */
  wide: 768,
} as const;
