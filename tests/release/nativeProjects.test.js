import fs from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../dev/scripts/environment";
import { createTemporaryDirectory, EXPO_TIMEOUT_MS, runExpo } from "./runExpo";

const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const NETWORK_SECURITY_CONFIG = "android/app/src/main/res/xml/network_security_config.xml";
const INFO_PLIST = "ios/Pultino/Info.plist";
const XCODE_PROJECT = "ios/Pultino.xcodeproj/project.pbxproj";

const projectDirectory = createTemporaryDirectory();

// Prebuild writes the native projects' source files and needs no SDK. It runs on a copy, because it edits package.json.
beforeAll(() => {
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(projectDirectory, "node_modules"));
  runExpo(projectDirectory, ["prebuild", "--no-install"]);
}, EXPO_TIMEOUT_MS);

test.each([
  ["Android builds SQLite with SQLCipher", "android/gradle.properties", /^expo\.sqlite\.useSQLCipher=true$/m],
  ["Android makes no backup", ANDROID_MANIFEST, 'android:allowBackup="false"'],
  ["Android's manifest forbids cleartext traffic", ANDROID_MANIFEST, 'android:usesCleartextTraffic="false"'],
  ["Android loads the network security configuration", ANDROID_MANIFEST, '"@xml/network_security_config"'],
  ["Android's network security configuration forbids cleartext", NETWORK_SECURITY_CONFIG, 'Permitted="false"'],
  ["Android trusts a CA installed on the device", NETWORK_SECURITY_CONFIG, '<certificates src="user" />'],
  ["Android has no access to shared storage", ANDROID_MANIFEST, /READ_EXTERNAL_STORAGE"[^>]*tools:node="remove"/],
  ["Android opens pultino links", ANDROID_MANIFEST, 'android:scheme="pultino"'],
  ["Android rotates", ANDROID_MANIFEST, 'android:screenOrientation="unspecified"'],
  ["iOS builds SQLite with SQLCipher", "ios/Podfile.properties.json", '"expo.sqlite.useSQLCipher": "true"'],
  ["iOS keeps App Transport Security on", INFO_PLIST, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/],
  ["iOS opens pultino links", INFO_PLIST, "<string>pultino</string>"],
  ["iOS rotates", INFO_PLIST, /Orientations<\/key>\s*<array>(\s*<string>\w+<\/string>){4}/],
  ["iOS supports phones and tablets", XCODE_PROJECT, 'TARGETED_DEVICE_FAMILY = "1,2"'],
])("%s", (description, filePath, expectedContent) => {
  expect(fs.readFileSync(path.join(projectDirectory, filePath), "utf8")).toMatch(expectedContent);
});
