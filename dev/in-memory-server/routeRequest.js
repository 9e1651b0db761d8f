import { assertValidResponse } from "./assertValidResponse";
import { createErrorResponse } from "./http";
import { arrivalReportRoutes } from "./routes/arrivalReports";
import { assessmentRoutes } from "./routes/assessments";
import { authRoutes } from "./routes/auth";
import { changeRoutes } from "./routes/changes";
import { directoryRoutes } from "./routes/directory";
import { handoverRoutes } from "./routes/handover";
import { incidentRoutes } from "./routes/incidents";
import { photoRoutes } from "./routes/photos";
import { recordFeedRoutes } from "./routes/recordFeed";
import { recordRoutes } from "./routes/records";
import { findAuthenticatedUser } from "./tokens";

// The first match wins. A route's path has at most one parameter, `{id}`.
const ROUTES = [
  ...arrivalReportRoutes,
  ...assessmentRoutes,
  ...authRoutes,
  ...changeRoutes,
  ...directoryRoutes,
  ...handoverRoutes,
  ...incidentRoutes,
  ...photoRoutes,
  ...recordFeedRoutes,
  ...recordRoutes,
];

/** Returns the `{status, body}` response to `request`. */
export function routeRequest(state, { method, path, query, headers, body }) {
  const route = ROUTES.find((candidate) => candidate.method === method && matchPath(candidate, path));
  if (!route) return createErrorResponse(404, "not_found");

  const user = findAuthenticatedUser(state, headers);
  if (!user && !route.isPublic) return createErrorResponse(401, "not_authenticated");

  const [, id] = matchPath(route, path);
  const response = route.handle({ state, user, id, query, body, idempotencyKey: headers["idempotency-key"] });
  assertValidResponse(route, response);
  return response;
}

function matchPath(route, path) {
  return path.match(`^${route.path.replace("{id}", "([^/]+)")}$`);
}
