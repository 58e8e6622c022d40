/** Resolves once this copy of the app may open the database. A phone runs only one copy. */
export const claimDatabase = async (_onWait: (waiting: boolean) => void): Promise<void> => {};
