import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { deleteIfExists } from "./deleteIfExists";

function getPhotoDirectory() {
  return new Directory(Paths.document, "photos");
}

function getPhotoFile(name) {
  // The name derives from the server's IDs, and must not allow path traversal.
  if (!/^[\w-][\w.-]*$/.test(name)) {
    throw new Error(`name "${name}" is not a plain file name`);
  }
  return new File(getPhotoDirectory(), name);
}

export const photoFiles = {
  async writePhoto(name, bytes, keyHex) {
    const sealedData = await aesEncryptAsync(bytes, await AESEncryptionKey.import(keyHex, "hex"));
    const encryptedBytes = await sealedData.combined();
    getPhotoDirectory().create({ idempotent: true });
    getPhotoFile(name).write(encryptedBytes);
  },

  async readPhoto(name, keyHex) {
    const sealedData = AESSealedData.fromCombined(await getPhotoFile(name).bytes());
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(keyHex, "hex"), { output: "base64" });
  },

  async deletePhoto(name) {
    deleteIfExists(getPhotoFile(name));
  },

  async deleteAllPhotos() {
    deleteIfExists(getPhotoDirectory());
  },
};
