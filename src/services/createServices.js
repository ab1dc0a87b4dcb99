import { createServerApi } from "../api/serverApi";
import { createDatabase } from "../db/database";
import { createSecureItems } from "../db/secureItems";
import { createChangeService } from "./change.service";
import { createDeviceService } from "./device.service";
import { createDownloadService } from "./download.service";
import { createLockService } from "./lock.service";
import { createPhotoService } from "./photo.service";
import { createSettingsService } from "./settings.service";
import { createSnapshotService } from "./snapshot.service";
import { createSyncService } from "./sync.service";
import { createUploadService } from "./upload.service";
import { createWipeService } from "./wipe.service";

export function createServices(adapters) {
  const { deviceInfo, httpAdapter, network, photoFiles, random } = adapters;
  const database = createDatabase(adapters.database);
  const secureItems = createSecureItems(adapters.secureStore);
  const wipeService = createWipeService({ database, secureItems, photoFiles });
  const api = createServerApi({ httpAdapter, network, getAbortSignal: wipeService.getAbortSignal });

  const snapshotService = createSnapshotService({ database });
  const deviceService = createDeviceService({ api, secureItems, random, deviceInfo, snapshotService, wipeService });
  const photoService = createPhotoService({ api, database, secureItems, photoFiles });
  const uploadService = createUploadService({ api, database });
  const downloadService = createDownloadService({ api, database, random, photoService });

  return {
    changeService: createChangeService({ database }),
    deviceService,
    lockService: createLockService({ database, secureItems, random, wipeService }),
    photoService,
    settingsService: createSettingsService({ secureItems }),
    snapshotService,
    syncService: createSyncService({
      api,
      deviceService,
      snapshotService,
      wipeService,
      uploadService,
      downloadService,
      photoService,
    }),
    wipeService,
  };
}
