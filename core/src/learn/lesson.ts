import { z } from 'zod/v3';

export const LEVELS = [1, 2, 3] as const;
export const MAX_MASTERY = 3;
export const QUESTIONS_PER_QUIZ = 5;
/** Marks the missing words in the prompt of a `blank` question. */
export const BLANK_MARKER = '____';

export const lessonIdSchema = z.string().regex(/^[1-8]-[1-8]$/);
export const levelSchema = z.number().int().min(1).max(MAX_MASTERY);

export const citationsSchema = z.object({
  catechism: z.array(z.string().regex(/^\d{1,4}(-\d{1,4})?$/)),
  scripture: z.array(z.string()),
});
export type Citations = z.infer<typeof citationsSchema>;

const lessonCardSchema = citationsSchema.extend({
  kind: z.enum(['opening', 'teaching', 'scripture', 'practice']),
  title: z.string().min(1),
  text: z.string().min(1),
});
export type LessonCard = z.infer<typeof lessonCardSchema>;

export const questionSchema = citationsSchema.extend({
  id: z.string(),
  type: z.enum(['single', 'multi', 'truefalse', 'order', 'blank']),
  level: levelSchema,
  prompt: z.string().min(1),
  options: z.array(z.string().min(1)).min(2),
  answer: z.array(z.string()).min(1),
  explanation: z.string().min(1),
});
export type Question = z.infer<typeof questionSchema>;

/** A file in `content/lessons`. */
export const lessonFileSchema = z.object({
  id: lessonIdSchema,
  cards: z.array(lessonCardSchema).min(1),
  questions: z.array(questionSchema),
});

/** A lesson as delivered. `version` is a hash of its file, so any correction changes it. */
export const lessonSchema = lessonFileSchema.extend({ version: z.string() });
export type Lesson = z.infer<typeof lessonSchema>;

/** The `2-5` of the question id `2-5-q11` or the card id `2-5-c3`. */
export function getLessonId(contentId: string): string {
  return contentId.slice(0, contentId.lastIndexOf('-'));
}

export function getCardId(lessonId: string, cardIndex: number): string {
  return `${lessonId}-c${cardIndex + 1}`;
}

export function getLevelQuestions<Leveled extends { level: number }>(
  questions: Leveled[],
  level: number,
): Leveled[] {
  return questions.filter((question) => question.level === level);
}
