/** Requests one of our pages. Shows a banner while the server is unreachable or the session has ended. */
export async function fetchDocument(url, options) {
  const connectionError = document.getElementById("connection-error");
  try {
    const response = await fetch(url, options);
    const nextDocument = new DOMParser().parseFromString(await response.text(), "text/html");
    if (!nextDocument.querySelector("main")) {
      throw new Error(`the response with status ${response.status} is not one of our pages`);
    }
    const isSignedOut = nextDocument.getElementById("login-form") !== null;
    connectionError.hidden = true;
    document.getElementById("session-error").hidden = !isSignedOut;
    return { responseUrl: new URL(response.url), nextDocument, isSignedOut };
  } catch (error) {
    connectionError.hidden = false;
    throw error;
  }
}

/** Shows the message of an error page in the current page. Returns false if nextDocument is not an error page. */
export function showErrorMessage(nextDocument) {
  const errorMessage = nextDocument.getElementById("error-message");
  if (errorMessage) {
    errorMessage.className = "snackbar refusal";
    document.getElementById("flash").replaceChildren(errorMessage);
  }
  return errorMessage !== null;
}
