import type { ApiStores } from '../stores/createStores';
import type { DeviceInfo } from '../types/services';
import { isProActive } from '../utils/entitlement';
import { createAuthorizer } from './createAuthorizer';
import { createRoutes, type Route } from './createRoutes';
import { createHttpServer, type HttpServer } from './http/createHttpServer';
import {
  createErrorResponse,
  type HttpRequest,
  type HttpResponse,
} from './http/messages';

async function routeRequest(
  routes: Route[],
  request: HttpRequest,
): Promise<HttpResponse> {
  const pathRoutes = routes.filter(route => route.path === request.path);
  if (pathRoutes.length === 0) {
    const paths = [...new Set(routes.map(route => route.path))].join(', ');
    return createErrorResponse(404, `path must be one of ${paths}`);
  }
  const route = pathRoutes.find(({ method }) => method === request.method);
  if (!route) {
    const methods = pathRoutes.map(({ method }) => method);
    return createErrorResponse(405, `method must be ${methods.join(' or ')}`, {
      Allow: methods.join(', '),
    });
  }
  return route.respond(request.body);
}

export function createApiServer(
  stores: ApiStores,
  deviceInfo: DeviceInfo,
): HttpServer {
  const authorize = createAuthorizer(() => stores.apiToken.getState().token);
  const routes = createRoutes(stores, deviceInfo);

  return createHttpServer(async (request, remoteAddress) => {
    stores.checkDeadlines();
    const refusal = authorize(request.authorization, remoteAddress);
    if (refusal) {
      return refusal;
    }
    stores.apiListener.recordRequest();
    if (!isProActive(stores.storage.getValues())) {
      return createErrorResponse(403, 'pro_required');
    }
    return routeRequest(routes, request);
  });
}
