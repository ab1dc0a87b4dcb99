export { SignInScreen as default } from "../../src/screens/sync/SignInScreen";
