// A region is an element with an ID and a data-region attribute. Replacing only the regions keeps
// the scroll position and whatever is being typed elsewhere.

let latestRequestNumber = 0;

function replaceRegions(nextDocument, selector) {
  const focusedId = document.activeElement.id;
  for (const region of document.querySelectorAll(selector)) {
    const nextRegion = nextDocument.getElementById(region.id);
    // Replacing a button between mouse down and mouse up would lose the click. A repeated
    // confirmation is replaced so that it shows again.
    if (region.isEqualNode(nextRegion) && region.id !== "flash") {
      continue;
    }
    const { scrollLeft, scrollTop } = region.querySelector(".table-scroller") ?? {};
    region.replaceChildren(...(nextDocument.getElementById(region.id)?.childNodes ?? []));
    region.querySelector(".table-scroller")?.scrollTo(scrollLeft, scrollTop);
  }
  if (focusedId) {
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
}

async function fetchDocument(url, options) {
  const connectionError = document.getElementById("connection-error");
  try {
    const response = await fetch(url, options);
    const nextDocument = new DOMParser().parseFromString(await response.text(), "text/html");
    if (!nextDocument.querySelector("main")) {
      throw new Error(`the response with status ${response.status} is not one of our pages`);
    }
    connectionError.hidden = true;
    return { responseUrl: new URL(response.url), nextDocument };
  } catch (error) {
    connectionError.hidden = false;
    throw error;
  }
}

/** Requests a page and shows its regions, or the message of an error page. Follows a redirect to the login. */
export async function updateRegions(url, options = {}, selector = "[data-region]") {
  const requestNumber = ++latestRequestNumber;
  const { responseUrl, nextDocument } = await fetchDocument(url, options);
  const errorMessage = nextDocument.getElementById("error-message");
  if (errorMessage) {
    errorMessage.className = "snackbar refusal";
    document.getElementById("flash").replaceChildren(errorMessage);
  } else if (responseUrl.pathname !== location.pathname) {
    location.assign(responseUrl);
  } else if (requestNumber === latestRequestNumber || options.method === "POST") {
    replaceRegions(nextDocument, selector);
  }
}
