// @types/papaparse references Node's types. tsconfig.json resolves that
// reference to this empty module, so Node's globals stay undeclared in the app.
export {};
