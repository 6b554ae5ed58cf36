import { readFileSync } from 'node:fs';

export function readLessonFile(lessonId: string) {
  return JSON.parse(readFileSync(`content/lessons/${lessonId}.json`, 'utf8'));
}

export function getWrongSelection({ type, options, answer }) {
  return type === 'order'
    ? [...answer].reverse()
    : options.filter((option) => !answer.includes(option)).slice(0, 1);
}

/** Answers to `questions` of which the first `correctCount` are right. */
export function createAnswers(questions, correctCount = questions.length) {
  return Object.fromEntries(
    questions.map((question, index) => [
      question.id,
      index < correctCount ? question.answer : getWrongSelection(question),
    ]),
  );
}

/** The input of `submitAttempt` for a delivered lesson. */
export function createAttempt(lesson, { level = 1, correctCount = 5, ...fields } = {}) {
  return {
    clientId: crypto.randomUUID(),
    lessonId: lesson.id,
    lessonVersion: lesson.version,
    level,
    answers: createAnswers(
      lesson.questions.filter((question) => question.level === level),
      correctCount,
    ),
    completedAt: Date.now(),
    timeZone: 'UTC',
    ...fields,
  };
}
