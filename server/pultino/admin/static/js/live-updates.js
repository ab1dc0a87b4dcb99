import { updateRegions } from "./regions.js";

const RECONNECT_DELAY_MS = 5000;
const COALESCING_DELAY_MS = 300;

/** Refreshes the page's regions whenever the server announces the topic. */
export function subscribeToTopic(socketPath, topic) {
  const socketUrl = new URL(socketPath, location.href.replace(/^http/, "ws"));
  let refreshTimer = null;

  function scheduleRefresh() {
    refreshTimer ??= setTimeout(() => {
      refreshTimer = null;
      const options = { headers: { "X-Live-Update": "1" } };
      updateRegions(location.href, options, "[data-region]:not(#flash)");
    }, COALESCING_DELAY_MS);
  }

  function openSocket() {
    const socket = new WebSocket(socketUrl);
    socket.addEventListener("message", ({ data }) => {
      document.body.classList.add("is-live");
      // "subscribed" is the first message. The refresh covers changes made before it.
      if (data === topic || data === "subscribed") {
        scheduleRefresh();
      }
    });
    socket.addEventListener("close", () => {
      document.body.classList.remove("is-live");
      setTimeout(() => {
        // If the session has ended, the refresh leads to the login.
        scheduleRefresh();
        openSocket();
      }, RECONNECT_DELAY_MS);
    });
  }

  openSocket();
}
