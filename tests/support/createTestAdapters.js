import { randomBytes, randomUUID } from "node:crypto";
import { createElement } from "react";
import { createSwitchableNetwork } from "../../dev/adapters/createSwitchableNetwork";
import { createTestDatabase } from "./adapters/createTestDatabase";
import { createTestPhotoFiles, createTestSecureStore } from "./adapters/createTestStorage";

// The host component's name avoids an import of react-native, which the Node projects cannot load.
function DatePicker({ value, onChange, label }) {
  return createElement("TextInput", { accessibilityLabel: label, value, onChangeText: onChange });
}

/** The adapters of one simulated device. Its storage lasts as long as the returned object. */
export function createTestAdapters({ httpAdapter } = {}) {
  return {
    database: createTestDatabase(),
    secureStore: createTestSecureStore(),
    photoFiles: createTestPhotoFiles(),
    random: {
      getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
      createUuid: () => randomUUID(),
    },
    ...createSwitchableNetwork(httpAdapter),
    deviceInfo: {
      describeDevice: async () => ({ deviceName: "Test phone", appVersion: "1.0.0", platformIdentifier: "test-phone" }),
    },
    screenPrivacy: { hideAppSwitcherPreview: jest.fn(async () => {}) },
    DatePicker,
  };
}

/** Returns the content of the database file and of secure storage, for assertions that a value is not stored. */
export function readStoredText({ database, secureStore }) {
  return [database.readFileText(), ...secureStore.entries.values()].join("\n");
}
