export interface LessonTables {}
