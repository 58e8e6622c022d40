export interface AllowanceTables {}
