export { reportMistake } from './reportMistake';
export { startLesson } from './startLesson';
export { submitAttempt } from './submitAttempt';
