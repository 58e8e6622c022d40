export interface SignInTables {}
