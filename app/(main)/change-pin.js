export { ChangePinScreen as default } from "../../src/screens/lock/ChangePinScreen";
