export { setUpApp } from './app';
export { expect, expectAccessible, screenshot } from './inspect';
