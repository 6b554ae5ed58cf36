export { startLesson } from './startLesson';
export { submitAttempt } from './submitAttempt';
