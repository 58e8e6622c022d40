export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16, card: 20 };

export const radius = { small: 8, card: 13, sheet: 18, pill: 999 };

export const size = {
  touch: 48,
  field: 50,
  key: 56,
  actionButton: 54,
  tabBar: 62,
  header: 64,
  icon: 20,
  dialog: 340,
  /** The widest that a page grows on a tablet. */
  page: 600,
};
