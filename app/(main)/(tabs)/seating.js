export { SeatingScreen as default } from "../../../src/screens/seating/SeatingScreen";
