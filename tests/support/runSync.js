import { openRoute } from "./renderApp";
import { pressButton, submitCredentials } from "./screenActions";

/** Syncs from any screen, and returns to that screen. */
export async function runSync(server, teacherId) {
  await openRoute("/sign-in");
  await submitCredentials(server.getCredentials(teacherId));
  await pressButton("Done");
}
