export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 20,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  tabBar: 62,
  miniPlayer: 60,
} as const;

export const motion = {
  fadeMs: 260,
  pressScale: 0.98,
  tabSpring: { duration: 420, dampingRatio: 0.82 },
} as const;

export const shadows = {
  floating: '0px 8px 24px rgba(0, 0, 0, 0.28)',
} as const;
