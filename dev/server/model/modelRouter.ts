import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod/v3';
import { composeReply } from './composeReply';

const requestSchema = z
  .object({ model: z.string(), messages: z.object({ role: z.string(), content: z.string() }).array() })
  .passthrough();

/** How to answer one request. The defaults give the composed reply. */
const stepSchema = z.object({
  status: z.number().default(200),
  content: z.string().optional(),
  finishReason: z.string().default('stop'),
  /** Keeps the response open until `POST /release`. */
  isHeld: z.boolean().default(false),
});
const scriptSchema = z.object({ question: z.string(), steps: stepSchema.array().default([]) });

interface Script {
  steps: z.infer<typeof stepSchema>[];
  requests: unknown[];
  heldResponses: (() => void)[];
}

/** A chat-completions endpoint. Tests script it by question text, so they can run in parallel. */
export function createModelRouter(): Router {
  const scriptByQuestion = new Map<string, Script>();
  const findScript = (body: unknown): Script | undefined =>
    scriptByQuestion.get(scriptSchema.parse(body).question);

  return Router()
    .post('/chat/completions', (request, response) => {
      const body = requestSchema.parse(request.body);
      const script = scriptByQuestion.get(body.messages.at(-1)?.content ?? '');
      script?.requests.push(body);
      const { status, content, finishReason, isHeld } = script?.steps.shift() ?? stepSchema.parse({});
      const message = {
        role: 'assistant',
        content: content ?? composeReply(body.messages[0]?.content ?? ''),
      };
      const completion = {
        id: randomUUID(),
        object: 'chat.completion',
        model: body.model,
        choices: [{ index: 0, message, finish_reason: finishReason }],
      };
      const respond = (): void =>
        void response
          .status(status)
          .json(status === 200 ? completion : { error: { message: 'Scripted error' } });
      if (isHeld) script?.heldResponses.push(respond);
      else respond();
    })
    .post('/script', (request, response) => {
      const { question, steps } = scriptSchema.parse(request.body);
      scriptByQuestion.set(question, { steps, requests: [], heldResponses: [] });
      response.json({});
    })
    .post('/requests', (request, response) => {
      response.json(findScript(request.body)?.requests ?? []);
    })
    .post('/release', (request, response) => {
      for (const respond of findScript(request.body)?.heldResponses.splice(0) ?? []) respond();
      response.json({});
    });
}
