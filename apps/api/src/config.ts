export interface AppleConfig {
  /** The app's bundle id, which is the audience of Apple's tokens. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The PKCS #8 text of the sign-in key. */
  privateKey: string;
  /** Apple's origin, which also issues the tokens. */
  origin: string;
}

/** The settings that features read. */
export interface Config {
  rateLimitPerMinute: number;
  familyPlanPriceCents: number;
  /** Where the contact form is mailed. */
  supportEmail: string;
  apple: AppleConfig | null;
  /** Tells the app to offer the sample family. Only the demo sets it. */
  isDemo?: true;
}
