import {
  authenticateCaller,
  deleteAccount,
  listDevices,
  requestCode,
  revokeDevice,
  verifyCode,
} from './accountRoutes';
import { downloadMedia, exportEvidence, uploadMedia } from './fileRoutes';
import {
  ErrorResponse,
  formatRoute,
  type ServerRequest,
  type ServerResponse,
} from './messages';
import type { ServerState } from './serverState';
import { pullPage, pushOps } from './syncRoutes';

const UUID_PATTERN = /[0-9a-f-]{36}/;

export function routeRequest(
  state: ServerState,
  request: ServerRequest,
): ServerResponse {
  try {
    switch (formatRoute(request)) {
      case 'POST /auth/request':
        return requestCode(state, request);
      case 'POST /auth/verify':
        return verifyCode(state, request);
      default:
        return routeAuthenticatedRequest(state, request);
    }
  } catch (error) {
    if (error instanceof ErrorResponse) {
      return error.response;
    }
    throw error;
  }
}

function routeAuthenticatedRequest(state: ServerState, request: ServerRequest) {
  const caller = authenticateCaller(state, request.headers.authorization);
  const { storedAccount } = caller;
  const route = formatRoute(request);
  const id = route.match(UUID_PATTERN)?.[0] ?? '';

  switch (route.replace(UUID_PATTERN, '{id}')) {
    case 'POST /sync/push':
      return pushOps(state, storedAccount, request);
    case 'GET /sync/pull':
      return pullPage(state, storedAccount, request);
    case 'PUT /media/{id}':
      return uploadMedia(storedAccount, id, request);
    case 'GET /media/{id}':
    case 'HEAD /media/{id}':
      return downloadMedia(storedAccount, id);
    case 'GET /rentals/{id}/evidence':
      return exportEvidence(storedAccount, id);
    case 'GET /devices':
      return listDevices(state, caller);
    case 'DELETE /devices/current':
      return revokeDevice(state, caller, caller.device.id);
    case 'DELETE /devices/{id}':
      return revokeDevice(state, caller, id);
    case 'POST /account/deletion':
      return deleteAccount(state, caller, request);
    default:
      throw new ErrorResponse(404, 'notFound');
  }
}
