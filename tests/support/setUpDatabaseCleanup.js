import { disposeTestDatabases } from "./adapters/createTestDatabase";

afterAll(disposeTestDatabases);
