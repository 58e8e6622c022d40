export * from './notices';
export * from './planDetails';
