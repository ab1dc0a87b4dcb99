const fs = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// A network security configuration overrides usesCleartextTraffic, and debug builds load their bundle over HTTP.
const CLEARTEXT_PERMISSION_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

function createConfigurationXml(isCleartextPermitted) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

async function writeConfigurationFiles(config) {
  for (const [sourceSet, isCleartextPermitted] of Object.entries(CLEARTEXT_PERMISSION_BY_SOURCE_SET)) {
    const directory = path.join(config.modRequest.platformProjectRoot, "app/src", sourceSet, "res/xml");
    await fs.mkdir(directory, { recursive: true });
    await fs.writeFile(
      path.join(directory, "network_security_config.xml"),
      createConfigurationXml(isCleartextPermitted),
    );
  }
  return config;
}

function referenceConfiguration(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:networkSecurityConfig"] = "@xml/network_security_config";
  return config;
}

/** Makes Android trust the CA certificates installed on the device, so that a school can use its own CA. */
module.exports = function withUserCertificates(config) {
  return withDangerousMod(withAndroidManifest(config, referenceConfiguration), ["android", writeConfigurationFiles]);
};
