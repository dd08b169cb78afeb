import { anotherDishRequestSchema, newMenuRequestSchema } from '@kilomile/domain';
import { requirePremium } from '../account/premium.js';
import { withUserTransaction } from '../database/transactions.js';
import { replaceDayMenu, replaceDish } from './replaceMeals.js';

export function registerMenuRoutes(server, { pool, clock }) {
  server.post(
    '/menu/dish',
    { schema: { body: anotherDishRequestSchema }, preHandler: requirePremium },
    (request) =>
      withUserTransaction(pool, request.user.id, (client, user) =>
        replaceDish(client, { ...request.body, user, now: clock.getNow() }),
      ),
  );

  server.post(
    '/menu/day',
    { schema: { body: newMenuRequestSchema }, preHandler: requirePremium },
    (request) =>
      withUserTransaction(pool, request.user.id, (client, user) =>
        replaceDayMenu(client, { ...request.body, user, now: clock.getNow() }),
      ),
  );
}
