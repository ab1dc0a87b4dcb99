import { File, Paths } from "expo-file-system";
import { photoFiles } from "../../src/adapters/photoFiles";

// expo-crypto's own Web Crypto implementation stands in for the native one, so the encryption is real.
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () => jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"));

const KEY_HEX = "ab".repeat(32);
const PHOTO = Buffer.from("the bytes of a portrait");

beforeEach(() => photoFiles.writePhoto("mia", new Uint8Array(PHOTO), KEY_HEX));

test("a photo is read back as base64", async () => {
  expect(await photoFiles.readPhoto("mia", KEY_HEX)).toBe(PHOTO.toString("base64"));
});

test("the file does not contain the photo's bytes", async () => {
  const fileBytes = await new File(Paths.document, "photos", "mia").bytes();

  expect(Buffer.from(fileBytes).includes(PHOTO)).toBe(false);
});

test("another key cannot read a photo", async () => {
  await expect(photoFiles.readPhoto("mia", "cd".repeat(32))).rejects.toMatchObject({ name: "OperationError" });
});

test.each(["deletePhoto", "deleteAllPhotos"])("%s removes the file and can be repeated", async (methodName) => {
  await photoFiles[methodName]("mia");
  await photoFiles[methodName]("mia");

  expect(new File(Paths.document, "photos", "mia").exists).toBe(false);
});

test("a name with a path is refused", async () => {
  await expect(photoFiles.deletePhoto("../SQLite/pultino.db")).rejects.toThrow("not a plain file name");
});
