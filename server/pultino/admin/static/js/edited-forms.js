// A form with unsaved input is submitted only after a session check, because a redirect to the login or a
// connection error would discard the input.

import { fetchDocument, showErrorMessage } from "./requests.js";

const TOKEN_SELECTOR = "[name='csrf_token']";

const editedForms = new Set();

export function hasEditedForm() {
  return editedForms.size > 0;
}

export function trackEditedForm({ target: { form } }) {
  if (form?.querySelector(TOKEN_SELECTOR) && !("inline" in form.dataset)) {
    editedForms.add(form);
  }
}

export async function submitAfterSessionCheck(event) {
  const form = event.target;
  if (!editedForms.has(form)) {
    return;
  }
  event.preventDefault();
  const { nextDocument, isSignedOut } = await fetchDocument(document.getElementById("account-link").href);
  if (isSignedOut || showErrorMessage(nextDocument)) {
    return;
  }
  // A session that was started in another tab has another token.
  form.querySelector(TOKEN_SELECTOR).value = nextDocument.querySelector(TOKEN_SELECTOR).value;
  form.submit();
}
