// Every page also works without this script.

import { submitAfterSessionCheck, trackEditedForm } from "./edited-forms.js";
import { subscribeToTopic } from "./live-updates.js";
import { updateRegions } from "./regions.js";

const FILTER_DEBOUNCE_MS = 200;
const OFFSET_BY_ARROW_KEY = { ArrowUp: [-1, 0], ArrowDown: [1, 0], ArrowLeft: [0, -1], ArrowRight: [0, 1] };

function filterWhileTyping(form) {
  let debounceTimer;
  form.addEventListener("input", () => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => {
      const url = new URL(form.action);
      url.search = new URLSearchParams([...new FormData(form)].filter(([, value]) => value));
      history.replaceState(null, "", url);
      updateRegions(url);
    }, FILTER_DEBOUNCE_MS);
  });
}

function submitWithoutReload(event) {
  if ("inline" in event.target.dataset) {
    event.preventDefault();
    const body = new URLSearchParams(new FormData(event.target, event.submitter));
    const url = event.submitter?.getAttribute("formaction") ?? event.target.action;
    updateRegions(url, { method: "POST", body });
  }
}

function ignoreRepeatedClick(event) {
  if (event.detail > 1 && event.target.closest("form button")) {
    event.preventDefault();
  }
}

function moveFocusInMatrix(event) {
  const cell = event.target.closest(".matrix td");
  if (cell && event.key in OFFSET_BY_ARROW_KEY) {
    event.preventDefault();
    const [rowOffset, columnOffset] = OFFSET_BY_ARROW_KEY[event.key];
    const row = cell.closest("table").rows[cell.parentElement.rowIndex + rowOffset];
    row?.cells[cell.cellIndex + columnOffset]?.querySelector("button")?.focus();
  }
}

function limitFileSize(input) {
  input.addEventListener("change", () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : "");
    input.reportValidity();
  });
}

function copyFileToTextField(input) {
  input.addEventListener("change", async () => {
    if (input.files.length > 0) {
      document.getElementById(input.dataset.textField).value = await input.files[0].text();
    }
  });
}

document.querySelectorAll("input[data-text-field]").forEach(copyFileToTextField);
document.querySelectorAll("form[data-filters]").forEach(filterWhileTyping);
document.querySelectorAll("input[data-max-bytes]").forEach(limitFileSize);
document.addEventListener("input", trackEditedForm);
document.addEventListener("submit", submitAfterSessionCheck);
document.addEventListener("submit", submitWithoutReload);
document.addEventListener("click", ignoreRepeatedClick);
document.addEventListener("keydown", moveFocusInMatrix);
document.querySelector("[data-print]")?.addEventListener("click", () => window.print());

const invalidInput = document.querySelector("[aria-invalid='true']");
invalidInput?.focus();
invalidInput?.scrollIntoView({ block: "nearest" });

const liveIndicator = document.querySelector("[data-live-topic]");
if (liveIndicator) {
  subscribeToTopic(liveIndicator.dataset.socketPath, liveIndicator.dataset.liveTopic);
}
