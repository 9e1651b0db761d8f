import { startLiveUpdates } from "./live.js";
import { reportRequestErrors } from "./request-errors.js";
import { monitorSession } from "./session.js";

const liveUrl = document.body.dataset.liveUrl.trim();

reportRequestErrors();
monitorSession({ isLivePage: Boolean(liveUrl) });
if (liveUrl) startLiveUpdates(liveUrl);
