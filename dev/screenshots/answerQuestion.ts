import { LESSONS } from '@ambo/core/learn/catalog';
import { type Question } from '@ambo/core/learn/lesson';
import { loadLesson } from '../../functions/src/learn/loadLesson';
import type { SceneTools } from './scene';

export async function findShownQuestion({ page }: SceneTools): Promise<Question> {
  await page.getByRole('button', { name: 'Check', exact: true }).waitFor();
  const headings = await page.getByRole('heading').allTextContents();
  const lessons = await Promise.all(LESSONS.map(({ id }) => loadLesson(id)));
  const question = lessons
    .flatMap(({ questions }) => questions)
    .find(({ prompt }) => headings.includes(prompt));
  if (!question) throw new Error(`No question has any of these prompts: ${headings.join(' | ')}`);
  return question;
}

/** Answers the question on the screen and presses Check. */
export async function answerQuestion(tools: SceneTools, isCorrect: boolean): Promise<void> {
  const { type, options, answer } = await findShownQuestion(tools);
  const wrongSelection =
    type === 'order'
      ? [...answer].reverse()
      : options.filter((option) => !answer.includes(option)).slice(0, 1);
  const role = type === 'multi' || type === 'order' ? 'checkbox' : 'radio';
  for (const option of isCorrect ? answer : wrongSelection) {
    await tools.page.getByRole(role, { name: option, exact: true }).click();
  }
  await tools.press(/^Check$/);
}
