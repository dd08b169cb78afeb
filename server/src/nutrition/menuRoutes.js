import {
  anotherDishRequestSchema,
  newMenuRequestSchema,
  replaceDayMenu,
  replaceMenuDish,
} from '@kilomile/domain';
import { requirePremium } from '../account/premium.js';
import { withUserTransaction } from '../database/transactions.js';
import { replaceMeals } from './replaceMeals.js';

export function registerMenuRoutes(server, { pool, clock }) {
  const createHandler = (chooseMeals) => (request) =>
    withUserTransaction(pool, request.user.id, (client, user) =>
      replaceMeals(client, { user, body: request.body, now: clock.getNow(), chooseMeals }),
    );

  server.post(
    '/menu/dish',
    { schema: { body: anotherDishRequestSchema }, preHandler: requirePremium },
    createHandler(replaceMenuDish),
  );

  server.post(
    '/menu/day',
    { schema: { body: newMenuRequestSchema }, preHandler: requirePremium },
    createHandler(replaceDayMenu),
  );
}
