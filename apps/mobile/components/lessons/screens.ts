export { AssignScreen } from './assign/AssignScreen';
export { GymScreen } from './gym/GymScreen';
export { LessonScreen } from './player/LessonScreen';
