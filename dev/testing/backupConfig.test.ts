import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

/** The manifest and Info.plist that the config plugins generate. */
const { android, ios } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], { encoding: "utf8" }),
)._internal.modResults;
const applicationAttributes = android.manifest.manifest.application[0].$;

test("Android cloud backups are off", () => {
  expect(applicationAttributes["android:allowBackup"]).toBe("false");
});

test("an Android device transfer includes shared preferences only", () => {
  const resourceName = applicationAttributes["android:dataExtractionRules"].replace("@", "");
  const rulesPath = `node_modules/expo-secure-store/android/src/main/res/${resourceName}.xml`;

  const [, transferRules] = readFileSync(rulesPath, "utf8").split("<device-transfer>");

  expect(transferRules.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
});

test("iOS backups exclude AsyncStorage", () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});
