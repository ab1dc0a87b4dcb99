// A region is an element with an ID and a data-region attribute. Replacing only the regions keeps
// the scroll position and whatever is being typed elsewhere.

import { hasEditedForm } from "./edited-forms.js";
import { fetchDocument, showErrorMessage } from "./requests.js";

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
    region.replaceChildren(...(nextRegion?.childNodes ?? []));
    region.querySelector(".table-scroller")?.scrollTo(scrollLeft, scrollTop);
  }
  if (focusedId) {
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
}

/** Requests a page and shows its regions, or its error message. Follows a redirect unless that would discard input. */
export async function updateRegions(url, options = {}, selector = "[data-region]") {
  const requestNumber = ++latestRequestNumber;
  const { responseUrl, nextDocument, isSignedOut } = await fetchDocument(url, options);
  if (showErrorMessage(nextDocument) || (isSignedOut && hasEditedForm())) {
    return;
  }
  if (responseUrl.pathname !== location.pathname) {
    location.assign(responseUrl);
  } else if (requestNumber === latestRequestNumber || options.method === "POST") {
    replaceRegions(nextDocument, selector);
  }
}
