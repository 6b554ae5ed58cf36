import { Router } from 'express';

export function createFeedRouter(): Router {
  return Router();
}
