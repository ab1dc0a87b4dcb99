export { StatisticsScreen as default } from "../../../src/screens/statistics/StatisticsScreen";
