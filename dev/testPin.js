export const TEST_PIN = "482913";
