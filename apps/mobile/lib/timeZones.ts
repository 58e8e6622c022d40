export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

const US_ZONES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico and Virgin Islands',
  'Pacific/Guam': 'Guam and Northern Marianas',
  'Pacific/Pago_Pago': 'American Samoa',
};

export const timeZoneName = (zone: string): string =>
  US_ZONES[zone] ?? zone.replace(/.*\//, '').replace(/_/g, ' ');

/** The US zones, with the one in use and the device's own if they are others. */
export const timeZoneChoices = (current: string): string[] => [
  ...new Set([...Object.keys(US_ZONES), current, deviceTimeZone()]),
];
