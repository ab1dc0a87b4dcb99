/** Runs in the page. Every edit draws an ID before it is stored, so that adapter is the simplest point of failure. */
export function failNextEdits({ adapters }) {
  adapters.random.createUuid = () => {
    throw Object.assign(new Error("injected storage failure"), { code: "storage_full" });
  };
}
