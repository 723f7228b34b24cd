// A browser has no background task, and this keeps the engine out of the code that loads before Sign in.
export {};
