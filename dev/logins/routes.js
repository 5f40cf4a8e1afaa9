import { Router } from 'express';

export const loginRoutes = () => Router();
