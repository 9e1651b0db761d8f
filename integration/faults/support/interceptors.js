import { createDeferred } from "./createDeferred";

const SIGN_IN_PATH_PATTERN = /^\/(accounts|auth)\//;

export const isWriteRequest = ({ method, path }) => method !== "GET" && !SIGN_IN_PATH_PATTERN.test(path);
export const isFeedRequest = ({ method, path }) => method === "GET" && path.endsWith("/records");

export const waitForever = () => new Promise(() => {});

export function buildHtmlResponse(status) {
  return { status, headers: { "Content-Type": "text/html" }, body: "<html><body>Guest Wi-Fi</body></html>" };
}

/** Connects the phone's link, and passes its new matching requests to `interceptor`. */
export function interceptRequests({ link }, isMatch, interceptor) {
  link.setInterceptor((request, getResponse) =>
    isMatch(request) ? interceptor(request, getResponse) : getResponse(),
  );
  link.setConnected(true);
}

/** Resolves, once the server has answered a matching request, with a function that delivers the held responses. */
export function holdResponses(phone, isMatch) {
  const held = createDeferred();
  const released = createDeferred();
  interceptRequests(phone, isMatch, async (_request, getResponse) => {
    const response = await getResponse();
    held.resolve(released.resolve);
    await released.promise;
    return response;
  });
  return held.promise;
}
