import { Router } from 'express';

export function createModelRouter(): Router {
  return Router();
}
