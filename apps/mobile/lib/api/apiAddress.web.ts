/** The API serves the web app. */
export const apiAddress = (): string => window.location.origin;
