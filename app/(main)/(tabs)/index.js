export { CoursesScreen as default } from "../../../src/screens/courses/CoursesScreen";
