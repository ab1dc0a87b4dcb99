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
    connectionError.hidden = true;
    return { response, nextDocument };
  } catch (error) {
    connectionError.hidden = false;
    throw error;
  }
}

/** Requests a page and shows its regions. An error page or the login replaces the whole page. */
export async function updateRegions(url, options = {}, selector = "[data-region]") {
  const requestNumber = ++latestRequestNumber;
  const { response, nextDocument } = await fetchDocument(url, options);
  if (!response.ok) {
    document.body.replaceWith(nextDocument.body);
  } else if (new URL(response.url).pathname !== location.pathname) {
    location.assign(response.url);
  } else if (requestNumber === latestRequestNumber || options.method === "POST") {
    replaceRegions(nextDocument, selector);
  }
}
