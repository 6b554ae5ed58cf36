import { Router } from 'express';

export function createPushInboxRouter(): Router {
  return Router();
}
