import { database } from "./database";
import { DatePicker } from "./DatePicker";
import { deviceInfo } from "./deviceInfo";
import { network } from "./network";
import { photoFiles } from "./photoFiles";
import { random } from "./random";
import { screenPrivacy } from "./screenPrivacy";
import { secureStore } from "./secureStore";

export const deviceAdapters = {
  database,
  secureStore,
  photoFiles,
  random,
  network,
  // XMLHttpRequest always follows redirects, which would forward credentials to another address.
  httpAdapter: "fetch",
  deviceInfo,
  screenPrivacy,
  DatePicker,
};
