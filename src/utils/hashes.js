import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

/** Returns the SHA-256 of `text` in hexadecimal. */
export function hashText(text) {
  return bytesToHex(sha256(utf8ToBytes(text)));
}
