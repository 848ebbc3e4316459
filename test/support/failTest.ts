/** Fails the running test from inside a fake, where the app would catch a plain throw. */
export function failTest(reason: string) {
  const error = new Error(reason);
  expect.getState().suppressedErrors.push(error);
  return error;
}
