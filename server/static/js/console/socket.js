const BASE_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a message at least every 15 s. A broken network path raises no close event.
const MESSAGE_TIMEOUT_MS = 25_000;

/** Keeps a WebSocket to `path` open, reconnecting with exponential backoff and jitter. */
export function connectSocket(path, { onMessage, onDisconnect }) {
  let failureCount = 0;

  function openSocket() {
    const socket = new WebSocket(location.origin.replace(/^http/, "ws") + path);
    let timeoutId = setTimeout(handleDisconnect, MESSAGE_TIMEOUT_MS);

    function handleDisconnect() {
      clearTimeout(timeoutId);
      socket.onmessage = socket.onclose = null;
      socket.close();
      onDisconnect();
      setTimeout(openSocket, getReconnectDelayMs(failureCount++));
    }

    socket.onclose = handleDisconnect;
    socket.onmessage = () => {
      failureCount = 0;
      clearTimeout(timeoutId);
      timeoutId = setTimeout(handleDisconnect, MESSAGE_TIMEOUT_MS);
      onMessage();
    };
  }

  openSocket();
}

function getReconnectDelayMs(failureCount) {
  const maxDelayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}
