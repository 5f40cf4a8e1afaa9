import { Router } from 'express';

export const signInRoutes = () => Router();
