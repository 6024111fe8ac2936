export { clockTime } from './clock-time';
export { LessonVideo } from './lesson-video';
export { LessonVideoEditor } from './lesson-video-editor';
