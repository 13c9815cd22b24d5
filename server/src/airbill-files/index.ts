export { prepareAirbillFile } from './prepare';
