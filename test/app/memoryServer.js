import {
  AppError,
  PROFILE_ID,
  applyBatch,
  assignChanges,
  calculateOperationChanges,
  createRecordSet,
  deduplicateByKey,
  validateBatch,
} from '@kilomile/domain';
import { AxiosError } from 'axios';
import { createAssistantRoutes } from './assistantRoutes.js';
import { CANNED_ROUTES } from './cannedRoutes.js';
import { createPlanRoutes } from './planRoutes.js';

export const SIGN_IN_CODE = '123456';
export const CREDENTIALS = { token: 'test-token', userId: 'test-user', email: 'alex@example.com' };

/**
 * One account's API in memory, for screen tests. A handler receives the request body and returns
 * the response body, or throws an AppError. Server behaviour is tested on the real server.
 */
export function createMemoryServer({ clock, network }) {
  const records = createRecordSet();
  const changeLog = [];
  const appliedIds = [];
  const requests = [];

  function saveChanges(changes) {
    assignChanges(records, changes);
    changeLog.push(...changes);
  }

  const routes = {
    ...CANNED_ROUTES,
    ...createAssistantRoutes({ records, saveChanges, clock }),
    ...createPlanRoutes({ records, saveChanges, clock }),
    'POST /auth/verify'({ code }) {
      if (code !== SIGN_IN_CODE) throw new AppError('code_incorrect', 'That code isn’t right.');
      return CREDENTIALS;
    },
    'GET /profile': () => records.profile[PROFILE_ID],
    'PUT /profile'(changes) {
      saveChanges(
        calculateOperationChanges(
          { op: 'updateProfile', payload: { date: clock.getToday(), changes } },
          records,
        ),
      );
      return records.profile[PROFILE_ID];
    },
    async 'POST /sync'({ cursor, operations }) {
      const batch = await applyBatch(validateBatch(operations), {
        appliedIds,
        storedRecords: records,
        loadRecords: () => records,
        now: clock.getNow(),
      });
      saveChanges(batch.changes);
      appliedIds.push(...batch.appliedOperations.map((operation) => operation.id));
      return {
        operationResults: batch.operationResults,
        changedRecords: deduplicateByKey(changeLog.slice(cursor)),
        cursor: changeLog.length,
        latestCursor: changeLog.length,
        hasMore: false,
      };
    },
  };

  /** An axios adapter. */
  async function handleRequest(config) {
    if (!(await network.isOnline())) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const path = config.url.replace(/^\/model-requests\/.+/, '/model-requests/:requestId');
    const route = `${config.method.toUpperCase()} ${path}`;
    const body = config.data && JSON.parse(config.data);
    requests.push({ route, body });
    const headers = { 'x-request-id': `request-${requests.length}` };
    try {
      return { status: 200, headers, data: JSON.stringify(await routes[route](body)) };
    } catch (error) {
      const data = { error: { code: error.code ?? 'server_error', message: error.message } };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_REQUEST, config, null, {
        status: 400,
        headers,
        data,
      });
    }
  }

  return {
    records,
    saveChanges,
    handleRequest,
    listRequestBodies: (route) =>
      requests.filter((request) => request.route === route).map((request) => request.body),
    listSyncedOperations: () =>
      requests
        .filter((request) => request.route === 'POST /sync')
        .flatMap((request) => request.body.operations),
    setRoutes: (handlersByRoute) => Object.assign(routes, handlersByRoute),
  };
}
