export const motion = {
  pressScale: 0.975,
  pressOpacity: 0.8,
  rise: 8,
  quickMs: 140,
  pageMs: 220,
  fillMs: 600,
  spring: { damping: 19, stiffness: 295, mass: 0.6 },
};
