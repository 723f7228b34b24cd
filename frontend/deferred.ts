// What a browser loads only after Sign in is usable. It is one chunk because Metro moves whatever two chunks share,
// such as zod, back to the start.
export * as accountSchemas from '@equestrian/core/api/accounts';
export { AppPath } from '@equestrian/core/api/common';
export { SignedInApp } from './navigation/SignedInApp';
export { SharedTablet } from './components/judge/SharedTablet';
