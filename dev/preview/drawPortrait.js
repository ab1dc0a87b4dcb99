import { createRandom } from "../fake-server/demo/random";

const PIXEL_SIZE = 200;
const BACKGROUND_COLORS = ["#DBEAFE", "#E0E7FF", "#CCFBF1", "#FCE7F3", "#FEF9C3", "#E2E8F0"];
const SKIN_COLORS = ["#F8D9C0", "#F1C6A7", "#F1C6A7", "#E0AC83", "#C68A5E", "#94603C"];
const HAIR_COLORS = ["#1F1B1A", "#3B2A20", "#5C3B22", "#8A5A2B", "#C99A4B", "#9A4320"];
const SHIRT_COLORS = ["#2563EB", "#0F766E", "#7C3AED", "#BE185D", "#334155", "#C2410C"];

/** Draws a face that depends only on the student, and returns it as JPEG. Coordinates are percentages. */
export function drawPortrait({ firstName, lastName }) {
  const seed = [...`${firstName}${lastName}`].reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % 1e9,
    7,
  );
  const random = createRandom(seed);
  const [skinColor, hairColor] = [random.drawItem(SKIN_COLORS), random.drawItem(HAIR_COLORS)];
  const canvas = Object.assign(document.createElement("canvas"), { width: PIXEL_SIZE, height: PIXEL_SIZE });
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.scale(PIXEL_SIZE / 100, PIXEL_SIZE / 100);

  function fillEllipse(color, [x, y, radiusX, radiusY], { rotation = 0, endAngle = 2 * Math.PI } = {}) {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, rotation, 0, endAngle);
    context.fill();
  }

  const hasLongHair = /[aeëh]$/.test(firstName);
  fillEllipse(random.drawItem(BACKGROUND_COLORS), [50, 50, 75, 75]);
  fillEllipse(hairColor, hasLongHair ? [50, 52, 26, 36] : [50, 38, 22, 21]);
  fillEllipse(random.drawItem(SHIRT_COLORS), [50, 102, 36, 27]);
  fillEllipse(skinColor, [50, 71, 8, 11]);
  fillEllipse(skinColor, [50, 47, 19, 22]);
  fillEllipse(hairColor, [50, 29, 19, 9], { rotation: random.drawItem([-0.25, 0, 0.25]) });
  fillEllipse("#1E293B", [43, 48, 1.8, 2.2]);
  fillEllipse("#1E293B", [57, 48, 1.8, 2.2]);
  fillEllipse("#FFFFFF", [50, 57, 5.5, 3.5], { endAngle: Math.PI });
  return fetch(canvas.toDataURL("image/jpeg", 0.85)).then((response) => response.arrayBuffer());
}
