export { startChallenge } from './startChallenge';
export { startPractice } from './startPractice';
export { submitChallenge } from './submitChallenge';
export { submitPractice } from './submitPractice';
