import { deviceStore, persistedTopic } from '../topic';
import type { CardChoice } from './types';

export const cardChoice$ = persistedTopic<CardChoice>(
  () => deviceStore,
  'card',
  () => ({ background: 'paper', size: 'medium' }),
);
