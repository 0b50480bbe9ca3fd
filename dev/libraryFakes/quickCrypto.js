// react-native-quick-crypto has Node's API, and like Node it accepts a truncated tag.
export {Buffer} from 'node:buffer';
export {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
