import { Router } from 'express';

export const storeRoutes = () => Router();
