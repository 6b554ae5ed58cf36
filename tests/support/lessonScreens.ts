import { LESSONS } from '@ambo/core/learn/catalog';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from './app';
import { getWrongSelection, readLessonFile } from './lessons';

export async function findShownQuestion() {
  await screen.findByRole('button', { name: 'Check' });
  const getText = (node) => (typeof node === 'string' ? node : node.children.map(getText).join(''));
  const headings = screen.getAllByRole('heading').map(getText);
  return LESSONS.flatMap(({ id }) => readLessonFile(id).questions).find(({ prompt }) =>
    headings.includes(prompt),
  );
}

/** Answers the question on the screen and presses Check. */
export async function answerQuestion(isCorrect: boolean) {
  const question = await findShownQuestion();
  for (const option of isCorrect ? question.answer : getWrongSelection(question)) {
    fireEvent.press(screen.getByLabelText(option));
  }
  await press('Check');
  return question;
}

/** Answers a quiz of five questions, the first `correctCount` of them correctly. */
export async function takeQuiz(correctCount: number) {
  const questions = [];
  for (let index = 0; index < 5; index += 1) {
    questions.push(await answerQuestion(index < correctCount));
    await press(index < 4 ? 'Continue' : 'See results');
  }
  return questions;
}

/** Goes from a lesson's first card to its quiz. */
export async function readCards(lessonId: string) {
  const { cards } = readLessonFile(lessonId);
  for (const [index, card] of cards.entries()) {
    await screen.findByText(card.text.split('\n\n')[0]);
    await press(index < cards.length - 1 ? 'Continue' : 'Start the quiz');
  }
}

/** Opens a lesson from its node on the map. `action` is the button in its sheet. */
export async function openLesson(lessonId: string, action = 'Start level 1') {
  await press(new RegExp(`^${LESSONS.find(({ id }) => id === lessonId).title}, \\d of 3 stars`));
  await press(action);
}

/** Takes a lesson from the map to its results. */
export async function playLesson(lessonId: string, { action = 'Start level 1', correctCount = 5 } = {}) {
  await openLesson(lessonId, action);
  await readCards(lessonId);
  return takeQuiz(correctCount);
}
