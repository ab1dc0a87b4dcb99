import { createServices } from "../services/createServices";
import { createDataStore } from "./data.store";
import { createDeviceStore } from "./device.store";
import { createEditActions } from "./editActions";
import { createLockStore } from "./lock.store";
import { createPhotoStore } from "./photo.store";
import { createSettingsStore } from "./settings.store";
import { createSyncStore } from "./sync.store";

/** The state of one launch of the app. It needs no React, and starts with lockStore's startApp. */
export function createStores(adapters) {
  const { network, random, screenPrivacy } = adapters;
  const services = createServices(adapters);
  const dataStore = createDataStore(services);
  const photoStore = createPhotoStore(services);
  const deviceStore = createDeviceStore(services);
  const settingsStore = createSettingsStore(services);
  const syncStore = createSyncStore({ ...services, network, dataStore });
  const lockStore = createLockStore({ ...services, screenPrivacy, dataStore, deviceStore, settingsStore, syncStore });
  const editActions = createEditActions({ dataStore, random });

  dataStore.subscribe(({ view: { serverState } }, previousState) => {
    if (serverState === previousState.view.serverState) return;
    syncStore.setState({ lastSyncAt: serverState.metadata.lastSyncAt });
    photoStore.getState().retainPhotos(Object.values(serverState.roster.studentsById));
  });

  syncStore.subscribe(({ step, error }, previousState) => {
    if (previousState.step && !step) deviceStore.getState().handleSyncEnd(error);
  });

  services.wipeService.addWipeListener((wipeNotice) => {
    deviceStore.getState().handleWipe(wipeNotice);
    lockStore.getState().handleWipe();
    syncStore.getState().handleWipe();
    dataStore.getState().clearData();
  });

  return { adapters, dataStore, deviceStore, lockStore, photoStore, settingsStore, syncStore, editActions };
}
