export { default } from './customSignature';
