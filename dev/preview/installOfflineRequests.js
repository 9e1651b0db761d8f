import { isAirplaneModeOn } from "./airplaneMode";

/** Makes each XMLHttpRequest, the transport of axios, fail with a network error in airplane mode. */
export function installOfflineRequests() {
  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    send(body) {
      if (isAirplaneModeOn()) {
        this.dispatchEvent(new ProgressEvent("error"));
      } else {
        super.send(body);
      }
    }
  };
}
